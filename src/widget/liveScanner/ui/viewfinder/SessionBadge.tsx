import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useWeeklyQuota } from '~/feature/featureGate';
import { useLocale } from '~/shared/i18n';
import { formatDate } from '~/shared/lib/formatDate';
import { Badge } from '~/shared/ui';

/** Shows a free user's remaining sessions, or the reset date during the last one. */
export function SessionBadge(): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const quota = useWeeklyQuota('liveSessions');

  if (quota?.remainingCount === 0) {
    const date = formatDate(quota.resetDate, 'dayMonth', locale);
    return (
      <Badge size="large" tone="warning" icon="time" label={t('live.lastSession', { date })} />
    );
  }
  const label = quota ? t('live.sessionsLeft', { ...quota }) : t('live.worksOffline');
  return <Badge size="large" tone="surface" icon="cloud-offline-outline" label={label} />;
}
