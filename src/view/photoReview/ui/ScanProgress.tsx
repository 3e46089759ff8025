import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useAnnouncement } from '~/shared/lib/useAnnouncement';
import { useThemeColors } from '~/shared/theme';
import { Card, Text } from '~/shared/ui';

export function ScanProgress({ uploadProgress }: { uploadProgress: number }): ReactNode {
  const { t } = useTranslation();
  const { primary } = useThemeColors();
  const stage = uploadProgress < 1 ? 'uploading' : 'reading';
  const title = t(`scan.stages.${stage}.title`);
  useAnnouncement(title);

  return (
    <Card accessible role="progressbar" className="flex-row items-center gap-4 p-5">
      <ActivityIndicator aria-hidden size="large" color={primary} />
      <View className="flex-1 gap-0.5">
        <Text variant="subheading">{title}</Text>
        <Text variant="caption" color="foreground-secondary">
          {t(`scan.stages.${stage}.detail`, { percent: Math.floor(uploadProgress * 100) })}
        </Text>
      </View>
    </Card>
  );
}
