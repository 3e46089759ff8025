import { eq } from 'drizzle-orm';

import { conversionsTable, historyEntriesTable, type AppDatabase } from '~/shared/database';

import type { Conversion } from '../model/conversion';

/** Returns `null` when `id` is unknown, deleted or a scan. */
export function getConversion(database: AppDatabase, id: string): Conversion | null {
  const row = database
    .select({ entry: historyEntriesTable, quotes: conversionsTable.quotes })
    .from(conversionsTable)
    .innerJoin(historyEntriesTable, eq(historyEntriesTable.id, conversionsTable.id))
    .where(eq(conversionsTable.id, id))
    .get();
  if (!row?.entry.amount || row.entry.isDeleted) return null;

  const { createdAt, from, amount, label } = row.entry;
  return { id, createdAt, from, amount, expression: label, quotes: row.quotes };
}
