import { eq } from 'drizzle-orm';

import { HISTORY_QUERY_KEY, scansTable, type AppDatabase } from '~/shared/database';
import type { AppServices } from '~/shared/services';

import { upsertScanRows } from './upsertScanRows';
import type { QuotedScan } from '../model/Scan';

function getPhotoName(database: AppDatabase, scanId: string): string | null {
  const row = database.select().from(scansTable).where(eq(scansTable.id, scanId)).get();
  return row?.photoName ?? null;
}

/** Adds the scan to History, or updates the record that has its id. */
export async function saveScan(
  { database, photoStore, queryClient }: AppServices,
  quotedScan: QuotedScan
): Promise<void> {
  const { id, photo } = quotedScan.scan;
  // The copy comes first: an interruption then leaves an unused file, not a record without a photo.
  const photoName = photo?.isTemporary ? await photoStore.savePhoto(photo.uri) : null;
  try {
    upsertScanRows(database, quotedScan, photoName);
  } finally {
    // The copy is unused when the transaction failed or an earlier save stored the photo.
    if (photoName && getPhotoName(database, id) !== photoName) photoStore.deletePhoto(photoName);
  }
  await queryClient.invalidateQueries({ queryKey: HISTORY_QUERY_KEY });
}
