import type { RatesResponse } from '@core/api/rates';
import { BASE_CURRENCY } from '@core/rate/dailyRate';

import type { QueryExecutor } from '../database/Database';
import { latestRates } from '../database/schema';

/** Returns `undefined` before the first sync. */
export async function findRateSnapshot(
  executor: QueryExecutor
): Promise<RatesResponse | undefined> {
  // A fixed order gives every instance the same ETag.
  const rows = await executor.select().from(latestRates).orderBy(latestRates.code);
  if (rows.length === 0) return undefined;

  const lastFetchTime = Math.max(...rows.map(({ fetchedAt }) => fetchedAt.getTime()));
  return {
    base: BASE_CURRENCY,
    rates: Object.fromEntries(rows.map(({ code, rate }) => [code, rate])),
    rateDates: Object.fromEntries(rows.map(({ code, date }) => [code, date])),
    fetchedAt: new Date(lastFetchTime).toISOString(),
  };
}
