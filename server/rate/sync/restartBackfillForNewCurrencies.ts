import type { DailyRate } from '@core/rate/dailyRate';

import type { QueryExecutor } from '../../database/Database';
import { historyCoverage, latestRates } from '../../database/schema';

/**
 * A newly installed provider loads its sources one by one, over hours. History that was copied
 * before it first listed a currency lacks that currency, so it has to be copied again.
 */
export async function restartBackfillForNewCurrencies(
  executor: QueryExecutor,
  rates: DailyRate[]
): Promise<void> {
  const storedRates = await executor.select().from(latestRates);
  const storedCodes = new Set(storedRates.map(({ code }) => code));
  if (rates.some(({ code }) => !storedCodes.has(code))) await executor.delete(historyCoverage);
}
