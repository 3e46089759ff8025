import { eq } from 'drizzle-orm';

import { getCost } from '@core/money/quote';
import {
  historyEntriesTable,
  scanItemsTable,
  scansTable,
  type AppDatabase,
} from '~/shared/database';

import { getPaymentAmount } from '../model/getPaymentAmount';
import type { QuotedScan } from '../model/Scan';

/** Writes the History entry, the scan and its items atomically. A stored scan keeps its photo. */
export function upsertScanRows(
  database: AppDatabase,
  { scan, quote }: QuotedScan,
  photoName: string | null
): void {
  const { id, createdAt, kind, title, pair, photo, items, totals, ...scanFields } = scan;
  const amount = getPaymentAmount(scan);
  const result = amount && quote && getCost(amount, quote);
  const entryRow = { ...pair, createdAt, type: kind, label: title, amount, result, quote };
  const scanRow = { ...scanFields, ...totals };
  const itemRows = items.map((item, position) => ({ ...item, scanId: id, position }));

  database.transaction((transaction) => {
    transaction
      .insert(historyEntriesTable)
      .values({ id, ...entryRow })
      .onConflictDoUpdate({ target: historyEntriesTable.id, set: entryRow })
      .run();
    transaction
      .insert(scansTable)
      .values({ id, photoName, photoAspectRatio: photo?.aspectRatio, ...scanRow })
      .onConflictDoUpdate({ target: scansTable.id, set: scanRow })
      .run();
    transaction.delete(scanItemsTable).where(eq(scanItemsTable.scanId, id)).run();
    if (itemRows.length > 0) transaction.insert(scanItemsTable).values(itemRows).run();
  });
}
