import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useEntitlement } from '~/entity/entitlement';
import { paywall } from '~/feature/featureGate';
import { useLocale } from '~/shared/i18n';
import { formatDate } from '~/shared/lib/formatDate';
import { Badge, Button, Text } from '~/shared/ui';

import { UsageMeter } from './UsageMeter';

export function ProCard(): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { isPro, expiresAt } = useEntitlement();
  const summary =
    isPro && expiresAt
      ? t('settings.renewsOn', { date: formatDate(expiresAt, 'dayMonthYear', locale) })
      : t('settings.proSummary');

  return (
    <View className="gap-4 rounded-card bg-brand p-[18px]">
      <View className="flex-row flex-wrap items-center justify-between gap-3">
        <View className="shrink">
          <Text role="heading" variant="heading" color="on-brand">
            {t('paywall.title')}
          </Text>
          <Text variant="caption" color="on-brand-secondary">
            {summary}
          </Text>
        </View>
        {isPro ? (
          <Badge
            icon="checkmark-circle"
            tone="highlight"
            size="large"
            label={t('settings.proActive')}
          />
        ) : (
          <Button
            label={t('settings.seePlans')}
            tone="highlight"
            size="compact"
            onPress={() => paywall.openModal(null)}
          />
        )}
      </View>
      {!isPro && (
        <View className="flex-row gap-4">
          <UsageMeter counter="aiScans" />
          <UsageMeter counter="liveSessions" />
        </View>
      )}
    </View>
  );
}
