import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '~/shared/i18n';
import { formatTimestamp } from '~/shared/lib/formatDate';
import { useNow } from '~/shared/lib/useNow';
import { Banner } from '~/shared/ui';

export function CachedRatesBanner({ fetchedAt }: { fetchedAt: Date | string }): ReactNode {
  const { t } = useTranslation();
  const time = formatTimestamp(fetchedAt, useNow(), useLocale());
  return <Banner icon="cloud-offline-outline" message={t('rates.cached', { time })} />;
}
