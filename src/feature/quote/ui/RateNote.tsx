import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatRateEquation } from '@core/money/formatRate';
import type { Quote } from '@core/money/quote';
import { useLocale } from '~/shared/i18n';
import { formatDay, formatTimestamp } from '~/shared/lib/formatDate';
import { useNow } from '~/shared/lib/useNow';
import { Text } from '~/shared/ui';

/** A rate published at least this long before the sync is shown with its own date. */
const OLD_RATE_AGE_DAYS = 2;

/** Shows the market rate and its age, such as "1 USD = 151.30 JPY · today, 9:37". */
export function RateNote({ quote }: { quote: Quote }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const now = useNow();
  const { pair, marketRate, fetchedAt, rateDate } = quote;

  const isOldRate =
    rateDate !== null && dayjs(fetchedAt).diff(rateDate, 'day') >= OLD_RATE_AGE_DAYS;
  const age = isOldRate
    ? t('rates.rateOfDate', { date: formatDay(rateDate, now, locale) })
    : formatTimestamp(fetchedAt, now, locale);
  return (
    <Text variant="caption" color="foreground-secondary" className="px-1">
      {`${formatRateEquation(pair, marketRate, locale)} · ${age}`}
    </Text>
  );
}
