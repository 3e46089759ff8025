import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestAccess, useWeeklyQuota } from '~/feature/featureGate';
import { useLocale } from '~/shared/i18n';
import { formatDate } from '~/shared/lib/formatDate';
import { Badge, StateMessage } from '~/shared/ui';

/** Opens the Paywall as it appears, and stays when the user closes that without a purchase. */
export function SessionsUsedMessage(): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const quota = useWeeklyQuota('liveSessions');
  const requestAccess = useRequestAccess();

  const openPaywall = (): void => void requestAccess('liveSessions');
  const openPaywallOnMount = useEffectEvent(openPaywall);
  useEffect(() => openPaywallOnMount(), []);

  if (!quota) return null;
  const date = formatDate(quota.resetDate, 'dayMonth', locale);
  return (
    <StateMessage
      icon="hourglass-outline"
      title={t('live.sessionsUsed.title')}
      message={t('scan.quotaUsedMessage', { limit: quota.limit })}
      action={{ label: t('live.sessionsUsed.unlock'), tone: 'highlight', onPress: openPaywall }}>
      <Badge size="large" tone="warning" icon="time" label={t('quota.resets', { date })} />
    </StateMessage>
  );
}
