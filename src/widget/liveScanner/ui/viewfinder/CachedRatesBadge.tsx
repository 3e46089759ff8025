import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRateSnapshot } from '~/entity/rate';
import { useRateRefresh } from '~/feature/rateRefresh';
import { useLocale } from '~/shared/i18n';
import { formatTimestamp } from '~/shared/lib/formatDate';
import { useNow } from '~/shared/lib/useNow';
import { Badge } from '~/shared/ui';

/** Shows the age of rates that could not be refreshed. A banner would cover the reticle. */
export function CachedRatesBadge(): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const now = useNow();
  const snapshot = useRateSnapshot();
  const { status } = useRateRefresh();
  if (!snapshot || status !== 'cached') return null;

  const time = formatTimestamp(snapshot.fetchedAt, now, locale);
  return <Badge tone="warning" icon="time-outline" label={t('rates.cached', { time })} />;
}
