import dayjs from 'dayjs';

import type { Quote } from './quote';

const OLD_RATE_AGE_DAYS = 2;

/** Returns the date of a rate that was published days before the sync, otherwise `null`. */
export function getOldRateDate({
  fetchedAt,
  rateDate,
}: Pick<Quote, 'fetchedAt' | 'rateDate'>): string | null {
  const isOldRate =
    rateDate !== null && dayjs(fetchedAt).diff(rateDate, 'day') >= OLD_RATE_AGE_DAYS;
  return isOldRate ? rateDate : null;
}
