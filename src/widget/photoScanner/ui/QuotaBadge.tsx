import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useWeeklyQuota } from '~/feature/featureGate';
import { useLocale } from '~/shared/i18n';
import { formatDate } from '~/shared/lib/formatDate';
import { Badge } from '~/shared/ui';

/** Shows a free user's remaining AI scans, or the reset date once there are none. */
export function QuotaBadge(): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const quota = useWeeklyQuota('aiScans');
  if (!quota) return null;

  const { remainingCount, limit, resetDate } = quota;
  if (remainingCount > 0) {
    return (
      <Badge size="large" icon="sparkles" label={t('quota.remaining', { remainingCount, limit })} />
    );
  }
  const date = formatDate(resetDate, 'dayMonth', locale);
  return <Badge size="large" tone="warning" icon="time" label={t('quota.resets', { date })} />;
}
