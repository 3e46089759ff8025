import dayjs, { type ManipulateType } from 'dayjs';

import type { HistoryRange } from './history';

const RANGE_DURATIONS: Record<HistoryRange, [count: number, unit: ManipulateType]> = {
  '7D': [7, 'day'],
  '1M': [30, 'day'],
  '3M': [3, 'month'],
  '1Y': [1, 'year'],
  '3Y': [3, 'year'],
  '5Y': [5, 'year'],
};

/** Returns the first calendar date of the `range` that ends on `endDate`. Both are YYYY-MM-DD. */
export function getRangeStartDate(range: HistoryRange, endDate: string): string {
  const [count, unit] = RANGE_DURATIONS[range];
  return dayjs(endDate).subtract(count, unit).format('YYYY-MM-DD');
}
