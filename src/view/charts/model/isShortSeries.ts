import dayjs from 'dayjs';

import { getRangeStartDate } from '@core/api/getRangeStartDate';
import type { HistoryRange } from '@core/api/history';

/** Returns whether a series that starts on `firstDate` lacks the beginning of `range`. */
export function isShortSeries(firstDate: string, range: HistoryRange, now: Date): boolean {
  // The backend counts back from the UTC date, which can be a day ahead of the local one.
  const endDate = dayjs(now).add(1, 'day').format('YYYY-MM-DD');
  return firstDate > getRangeStartDate(range, endDate);
}
