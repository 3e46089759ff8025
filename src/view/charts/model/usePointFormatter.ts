import Big from 'big.js';

import { formatRate } from '@core/money/formatRate';
import type { DatedRate } from '@core/rate/dailyRate';
import { useLocale } from '~/shared/i18n';
import { formatDay } from '~/shared/lib/formatDate';
import { useNow } from '~/shared/lib/useNow';

export function usePointFormatter(): (point: DatedRate) => { rate: string; date: string } {
  const locale = useLocale();
  const now = useNow();
  return ({ rate, date }) => ({
    rate: formatRate(new Big(rate), locale),
    date: formatDay(date, now, locale),
  });
}
