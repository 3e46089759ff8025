import { and, eq, gte, lte, max, sql } from 'drizzle-orm';

import type { DailyRate } from '@core/rate/dailyRate';

import type { QueryExecutor } from '../database/Database';
import { dailyRates } from '../database/schema';

/** Returns the rate of `code` in effect at `startDate` and each later one, in no fixed order. */
export async function findRateSeries(
  executor: QueryExecutor,
  code: string,
  startDate: string
): Promise<DailyRate[]> {
  const isCurrency = eq(dailyRates.code, code);
  const openingDate = executor
    .select({ date: max(dailyRates.date) })
    .from(dailyRates)
    .where(and(isCurrency, lte(dailyRates.date, startDate)));

  // The driver parses one JSON value several times faster than five years of rows.
  const [series] = await executor
    .select({
      points: sql<
        [string, number][] | null
      >`json_agg(json_build_array(${dailyRates.date}, ${dailyRates.rate}))`,
    })
    .from(dailyRates)
    .where(and(isCurrency, gte(dailyRates.date, sql`coalesce(${openingDate}, ${startDate})`)));
  return series?.points?.map(([date, rate]) => ({ code, date, rate })) ?? [];
}
