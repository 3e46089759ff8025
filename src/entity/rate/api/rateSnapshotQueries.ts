import type { RatesResponse } from '@core/api/rates';
import { rateSnapshotTable, SINGLE_ROW_ID, type AppDatabase } from '~/shared/database';
import type { StorageServices } from '~/shared/services';

export const RATE_SNAPSHOT_QUERY_KEY = ['rateSnapshot'];

export interface RateSnapshot extends RatesResponse {
  /** When this device downloaded the snapshot. */
  receivedAt: Date;
}

/** Returns `null` before the first successful download. */
export function getRateSnapshot(database: AppDatabase): RateSnapshot | null {
  return database.select().from(rateSnapshotTable).get() ?? null;
}

export function saveRateSnapshot(
  { database, queryClient }: StorageServices,
  snapshot: RateSnapshot
): void {
  database
    .insert(rateSnapshotTable)
    .values({ id: SINGLE_ROW_ID, ...snapshot })
    .onConflictDoUpdate({ target: rateSnapshotTable.id, set: snapshot })
    .run();
  queryClient.setQueryData(RATE_SNAPSHOT_QUERY_KEY, snapshot);
}
