import { and, eq, gte, lte, max, or, type SQL, sql } from 'drizzle-orm';

import type { CurrencyPair } from '@core/currency/currencyPair';
import type { DailyRate } from '@core/rate/dailyRate';

import type { QueryExecutor } from '../database/Database';
import { dailyRates } from '../database/schema';

/** Returns both currencies' rates in effect at `startDate` and each later one, in date order. */
export function findPairRates(
  executor: QueryExecutor,
  { from, to }: CurrencyPair,
  startDate: string
): Promise<DailyRate[]> {
  function createCurrencyFilter(code: string): SQL | undefined {
    const isCurrency = eq(dailyRates.code, code);
    const openingDate = executor
      .select({ date: max(dailyRates.date) })
      .from(dailyRates)
      .where(and(isCurrency, lte(dailyRates.date, startDate)));
    return and(isCurrency, gte(dailyRates.date, sql`coalesce(${openingDate}, ${startDate})`));
  }

  return executor
    .select()
    .from(dailyRates)
    .where(or(createCurrencyFilter(from), createCurrencyFilter(to)))
    .orderBy(dailyRates.date);
}
