import { and, eq, inArray, notInArray } from 'drizzle-orm';

import type { HistoryRange } from '@core/api/history';
import { rateSeriesTable, type AppDatabase } from '~/shared/database';
import type { StorageServices } from '~/shared/services';

export const RATE_SERIES_QUERY_KEY = ['rateSeries'];

type RateSeries = typeof rateSeriesTable.$inferSelect;

export function getSeries(
  database: AppDatabase,
  range: HistoryRange,
  currencyCodes: string[]
): RateSeries[] {
  const isRequested = inArray(rateSeriesTable.currencyCode, currencyCodes);
  return database
    .select()
    .from(rateSeriesTable)
    .where(and(eq(rateSeriesTable.range, range), isRequested))
    .all();
}

/** Returns the currencies whose series of `range` is as recent as the snapshot of `ratesFetchedAt`. */
export function getCurrentSeriesCodes(
  database: AppDatabase,
  range: HistoryRange,
  ratesFetchedAt: string
): string[] {
  const isCurrent = eq(rateSeriesTable.ratesFetchedAt, ratesFetchedAt);
  return database
    .select({ currencyCode: rateSeriesTable.currencyCode })
    .from(rateSeriesTable)
    .where(and(eq(rateSeriesTable.range, range), isCurrent))
    .all()
    .map(({ currencyCode }) => currencyCode);
}

export function saveSeries(database: AppDatabase, series: RateSeries): void {
  const target = [rateSeriesTable.currencyCode, rateSeriesTable.range];
  database.insert(rateSeriesTable).values(series).onConflictDoUpdate({ target, set: series }).run();
}

export function invalidateSeries({ queryClient }: StorageServices, range: HistoryRange): void {
  void queryClient.invalidateQueries({ queryKey: [...RATE_SERIES_QUERY_KEY, range] });
}

/** Deletes every series of `range` except those of `retainedCodes`. */
export function deleteStoredSeries(
  services: StorageServices,
  range: HistoryRange,
  retainedCodes: string[] = []
): void {
  const isObsolete = notInArray(rateSeriesTable.currencyCode, retainedCodes);
  const deletedRows = services.database
    .delete(rateSeriesTable)
    .where(and(eq(rateSeriesTable.range, range), isObsolete))
    .returning({ currencyCode: rateSeriesTable.currencyCode })
    .all();
  if (deletedRows.length > 0) invalidateSeries(services, range);
}
