import { and, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';

import {
  historyEntriesTable,
  scanItemsTable,
  scansTable,
  type AppDatabase,
} from '~/shared/database';

import type { HistoryEntry, HistoryFilter, HistoryListEntry } from '../model/HistoryEntry';

export const HISTORY_PAGE_SIZE = 40;

const { id, createdAt, type, isDeleted } = historyEntriesTable;
const NEWEST_FIRST = [desc(createdAt), desc(id)];

function matchFilter(filter: HistoryFilter): SQL | undefined {
  return and(eq(isDeleted, false), filter === 'all' ? undefined : eq(type, filter));
}

/** Returns the entries that follow `previousEntry`, or the first page when that is `null`. */
export function getHistoryPage(
  database: AppDatabase,
  filter: HistoryFilter,
  previousEntry: HistoryEntry | null
): HistoryListEntry[] {
  const isEntryItem = eq(scanItemsTable.scanId, id);
  const followsPreviousEntry = previousEntry
    ? sql`(${createdAt}, ${id}) < (${previousEntry.createdAt.getTime()}, ${previousEntry.id})`
    : undefined;

  return database
    .select({
      ...getTableColumns(historyEntriesTable),
      scanMode: scansTable.mode,
      itemCount: database.$count(scanItemsTable, isEntryItem),
      orderedCount: sql<number>`(select total(${scanItemsTable.orderQuantity}) from ${scanItemsTable} where ${isEntryItem})`,
    })
    .from(historyEntriesTable)
    .leftJoin(scansTable, eq(scansTable.id, id))
    .where(and(matchFilter(filter), followsPreviousEntry))
    .orderBy(...NEWEST_FIRST)
    .limit(HISTORY_PAGE_SIZE)
    .all();
}

export function getHistoryEntries(database: AppDatabase, filter: HistoryFilter): HistoryEntry[] {
  return database
    .select()
    .from(historyEntriesTable)
    .where(matchFilter(filter))
    .orderBy(...NEWEST_FIRST)
    .all();
}
