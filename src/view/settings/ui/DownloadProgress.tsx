import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDownloadProgress } from '~/feature/offlineMode';
import { Text } from '~/shared/ui';

export function DownloadProgress(): ReactNode {
  const { t } = useTranslation();
  const percent = Math.round(useDownloadProgress() * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('offline.downloading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="flex-row items-center gap-3 pb-3 pl-[60px] pr-4">
      <View className="h-1.5 flex-1 rounded-full bg-border">
        <View className="h-full rounded-full bg-primary" style={{ width: `${percent}%` }} />
      </View>
      <Text variant="caption-strong" color="primary" className="min-w-[50px] text-center">
        {percent}%
      </Text>
    </View>
  );
}
