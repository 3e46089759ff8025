import { getRangeStartDate } from '@core/api/getRangeStartDate';

import { addDays } from '../../utcDate';
import type { DateRange } from '../RateProvider';

const CHUNK_DAY_COUNT = 90;
/** The provider revises a date's rates, and adds late ones, for this many days. */
const REVISION_DAY_COUNT = 14;

function splitRange(range: DateRange): DateRange[] {
  const chunks: DateRange[] = [];
  let { startDate } = range;
  while (startDate <= range.endDate) {
    const endDate = addDays(startDate, CHUNK_DAY_COUNT - 1);
    chunks.push({ startDate, endDate: endDate < range.endDate ? endDate : range.endDate });
    startDate = addDays(endDate, 1);
  }
  return chunks;
}

/**
 * Returns the ranges to fetch: forwards from the revisable end of `coverage` to `today`, then
 * backwards to five years ago. Each adjoins the dates fetched before it, so a sync can resume.
 */
export function planHistoryChunks(coverage: DateRange | undefined, today: string): DateRange[] {
  const refreshStartDate = addDays(coverage?.endDate ?? today, -REVISION_DAY_COUNT);
  const refreshChunks = splitRange({ startDate: refreshStartDate, endDate: today });
  const backfillChunks = splitRange({
    startDate: getRangeStartDate('5Y', today),
    endDate: addDays(coverage?.startDate ?? refreshStartDate, -1),
  });
  return [...refreshChunks, ...backfillChunks.reverse()];
}
