import { sql } from 'drizzle-orm';

import { BASE_CURRENCY } from '@core/rate/dailyRate';

import { assertHasRates } from './assertHasRates';
import { planHistoryChunks } from './planHistoryChunks';
import { saveDailyRates } from './saveDailyRates';
import type { QueryExecutor } from '../../database/Database';
import { historyCoverage } from '../../database/schema';
import { getUtcDate } from '../../utcDate';
import type { DateRange, RateProvider } from '../RateProvider';

async function extendCoverage(executor: QueryExecutor, chunk: DateRange): Promise<void> {
  await executor
    .insert(historyCoverage)
    .values({ base: BASE_CURRENCY, ...chunk })
    .onConflictDoUpdate({
      target: historyCoverage.base,
      set: {
        startDate: sql`least(${historyCoverage.startDate}, excluded.start_date)`,
        endDate: sql`greatest(${historyCoverage.endDate}, excluded.end_date)`,
      },
    });
}

export async function syncHistory(
  executor: QueryExecutor,
  rateProvider: RateProvider,
  signal: AbortSignal
): Promise<void> {
  const [coverage] = await executor.select().from(historyCoverage);

  for (const chunk of planHistoryChunks(coverage, getUtcDate())) {
    signal.throwIfAborted();
    const rates = await rateProvider.fetchRateRange(chunk, signal);
    assertHasRates(rates, `${chunk.startDate}..${chunk.endDate}`);
    await saveDailyRates(executor, rates);
    await extendCoverage(executor, chunk);
  }
}
