import type { QueryKey } from '@tanstack/react-query';
import { and, eq } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import {
  HISTORY_QUERY_KEY,
  historyEntriesTable,
  scanItemsTable,
  scansTable,
  type AppDatabase,
} from '~/shared/database';
import type { AppServices } from '~/shared/services';

import type { QuotedScan, ScanItem } from '../model/Scan';

export function getSavedScanQueryKey(scanId: string): QueryKey {
  return [...HISTORY_QUERY_KEY, 'scan', scanId];
}

function getScanItems(database: AppDatabase, scanId: string): ScanItem[] {
  return database
    .select()
    .from(scanItemsTable)
    .where(eq(scanItemsTable.scanId, scanId))
    .orderBy(scanItemsTable.position)
    .all()
    .map((row) => omit(row, ['scanId', 'position']));
}

/** Returns the scan with the quote of its day, or `null` when History does not hold `scanId`. */
export function getSavedScan(
  { database, photoStore }: Pick<AppServices, 'database' | 'photoStore'>,
  scanId: string
): QuotedScan | null {
  const row = database
    .select()
    .from(scansTable)
    .innerJoin(historyEntriesTable, eq(historyEntriesTable.id, scansTable.id))
    .where(and(eq(scansTable.id, scanId), eq(historyEntriesTable.isDeleted, false)))
    .get();
  if (!row) return null;

  const { createdAt, type, label, from, to, quote } = row.historyEntries;
  if (type === 'conversion') return null;

  const { photoName, photoAspectRatio, subtotal, tax, tip, total, ...scanFields } = row.scans;
  const uri = photoName && photoStore.getPhotoUri(photoName);
  return {
    quote,
    scan: {
      ...scanFields,
      createdAt,
      kind: type,
      title: label,
      pair: { from, to },
      photo: uri ? { uri, aspectRatio: photoAspectRatio ?? 1, isTemporary: false } : null,
      items: getScanItems(database, scanId),
      totals: { subtotal, tax, tip, total },
    },
  };
}
