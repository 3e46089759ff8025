import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatRateEquation } from '@core/money/formatRate';
import { getOldRateDate } from '@core/money/getOldRateDate';
import type { Quote } from '@core/money/quote';
import { useLocale } from '~/shared/i18n';
import { formatDay, formatTimestamp } from '~/shared/lib/formatDate';
import { useNow } from '~/shared/lib/useNow';
import { Text } from '~/shared/ui';

/** Shows the market rate and its age, such as "1 USD = 151.30 JPY · today, 9:37". */
export function RateNote({ quote }: { quote: Quote }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const now = useNow();
  const { pair, marketRate, fetchedAt } = quote;

  const oldRateDate = getOldRateDate(quote);
  const age = oldRateDate
    ? t('rates.rateOfDate', { date: formatDay(oldRateDate, now, locale) })
    : formatTimestamp(fetchedAt, now, locale);
  return (
    <Text variant="caption" color="foreground-secondary" className="px-1">
      {`${formatRateEquation(pair, marketRate, locale)} · ${age}`}
    </Text>
  );
}
