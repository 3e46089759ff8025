import { eq } from 'drizzle-orm';

import { HISTORY_QUERY_KEY, historyEntriesTable, scansTable } from '~/shared/database';
import type { AppServices, StorageServices } from '~/shared/services';

import type { HistoryEntry } from '../model/HistoryEntry';

/** Hides or restores an entry. Its rows and photo stay until `purgeDeletedEntries`. */
export async function setEntryDeleted(
  { database, queryClient }: StorageServices,
  { id, isDeleted }: Pick<HistoryEntry, 'id' | 'isDeleted'>
): Promise<void> {
  database
    .update(historyEntriesTable)
    .set({ isDeleted })
    .where(eq(historyEntriesTable.id, id))
    .run();
  await queryClient.invalidateQueries({ queryKey: HISTORY_QUERY_KEY });
}

export function purgeDeletedEntries({ database, photoStore }: AppServices): void {
  const isDeleted = eq(historyEntriesTable.isDeleted, true);
  const deletedScans = database
    .select({ photoName: scansTable.photoName })
    .from(scansTable)
    .innerJoin(historyEntriesTable, eq(historyEntriesTable.id, scansTable.id))
    .where(isDeleted)
    .all();

  database.delete(historyEntriesTable).where(isDeleted).run();
  for (const { photoName } of deletedScans) {
    if (photoName) photoStore.deletePhoto(photoName);
  }
}

/** Deletes the photos that no scan refers to. It must not run while a scan is being saved. */
export function deleteOrphanedPhotos({ database, photoStore }: AppServices): void {
  const scans = database.select({ photoName: scansTable.photoName }).from(scansTable).all();
  const referencedNames = new Set(scans.map(({ photoName }) => photoName));
  for (const photoName of photoStore.listPhotoNames()) {
    if (!referencedNames.has(photoName)) photoStore.deletePhoto(photoName);
  }
}
