import { lte, sql } from 'drizzle-orm';

import type { DailyRate } from '@core/rate/dailyRate';

import type { QueryExecutor } from '../../database/Database';
import { latestRates } from '../../database/schema';

/** A currency that `rates` omits, or lists with an older date, keeps its stored rate and date. */
export async function saveLatestRates(executor: QueryExecutor, rates: DailyRate[]): Promise<void> {
  const fetchedAt = new Date();
  await executor
    .insert(latestRates)
    .values(rates.map((rate) => ({ ...rate, fetchedAt })))
    .onConflictDoUpdate({
      target: latestRates.code,
      set: { date: sql`excluded.date`, rate: sql`excluded.rate`, fetchedAt },
      setWhere: lte(latestRates.date, sql`excluded.date`),
    });
}
