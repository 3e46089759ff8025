import { ne, sql } from 'drizzle-orm';

import { BASE_CURRENCY, type DailyRate } from '@core/rate/dailyRate';

import type { QueryExecutor } from '../../database/Database';
import { dailyRates, historyRevision } from '../../database/schema';

/** Inserts new rates and overwrites revised ones. */
export async function saveDailyRates(executor: QueryExecutor, rates: DailyRate[]): Promise<void> {
  // One JSON parameter, because a statement takes at most 65,535 parameters.
  const rows = sql`
    select distinct on (code, date) code, date, rate
    from json_to_recordset(${JSON.stringify(rates)}) as rates(code text, date date, rate float8)`;

  await executor
    .insert(dailyRates)
    .select(rows)
    .onConflictDoUpdate({
      target: [dailyRates.code, dailyRates.date],
      set: { rate: sql`excluded.rate` },
      setWhere: ne(dailyRates.rate, sql`excluded.rate`),
    });

  await executor
    .insert(historyRevision)
    .values({ base: BASE_CURRENCY })
    .onConflictDoUpdate({ target: historyRevision.base, set: { revision: sql`default` } });
}
