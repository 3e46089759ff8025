import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useWeeklyQuota } from '~/feature/featureGate';
import { Text } from '~/shared/ui';

import { ScanIllustration } from './ScanIllustration';

export function ScanIntroduction(): ReactNode {
  const { t } = useTranslation();
  const quota = useWeeklyQuota('aiScans');
  const isQuotaUsed = quota?.remainingCount === 0;
  return (
    <View className="grow">
      <ScanIllustration />
      <View className="gap-1.5 px-2 pb-2 pt-4">
        <Text role="heading" variant="heading" className="text-center">
          {isQuotaUsed ? t('scan.quotaUsedTitle') : t('scan.startTitle')}
        </Text>
        <Text color="foreground-secondary" className="text-center">
          {isQuotaUsed
            ? t('scan.quotaUsedMessage', { limit: quota.limit })
            : t('scan.startMessage')}
        </Text>
      </View>
    </View>
  );
}
