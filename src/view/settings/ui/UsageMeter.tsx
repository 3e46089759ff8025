import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { UsageCounter } from '~/entity/entitlement';
import { useWeeklyQuota } from '~/feature/featureGate';
import { Text } from '~/shared/ui';

/** Shows what remains of one weekly quota, on the brand colour. */
export function UsageMeter({ counter }: { counter: UsageCounter }): ReactNode {
  const { t } = useTranslation();
  const quota = useWeeklyQuota(counter);
  if (!quota) return null;

  const { remainingCount, limit } = quota;
  return (
    <View accessible className="flex-1 justify-between gap-1.5">
      <View>
        <Text variant="caption-strong" color="on-brand">
          {t(`settings.usage.${counter}`)}
        </Text>
        <Text variant="caption" color="on-brand-secondary">
          {t('quota.remaining', { remainingCount, limit })}
        </Text>
      </View>
      <View className="h-1.5 rounded-full bg-white/20">
        <View
          className="h-full rounded-full bg-highlight"
          style={{ width: `${(100 * remainingCount) / limit}%` }}
        />
      </View>
    </View>
  );
}
