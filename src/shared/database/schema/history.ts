import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { SCAN_KINDS } from '@core/api/scan';

import { decimal, quoteJson, quoteListJson } from './columns';

/** The prefix of every query of `historyEntriesTable`, which several entities write to. */
export const HISTORY_QUERY_KEY = ['history'];

/** What a saved conversion and a saved scan have in common: one row of History and of the CSV. */
export const historyEntriesTable = sqliteTable(
  'historyEntries',
  {
    id: text().primaryKey(),
    createdAt: integer({ mode: 'timestamp_ms' }).notNull(),
    type: text({ enum: ['conversion', ...SCAN_KINDS] }).notNull(),
    /** A scan's title or a conversion's expression. */
    label: text(),
    from: text().notNull(),
    to: text().notNull(),
    /** In `from`: the converted amount, a tag's price, a receipt's total or a menu's order total. */
    amount: decimal(),
    /** In `to`: the cost of `amount` under `quote`. */
    result: decimal(),
    /** `null` for a scan that was saved without a rate. */
    quote: quoteJson(),
    /** True between a deletion and the end of its Undo period. */
    isDeleted: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [
    index('historyEntriesByDate').on(table.createdAt, table.id),
    index('historyEntriesByType').on(table.type, table.createdAt, table.id),
  ]
);

export const conversionsTable = sqliteTable('conversions', {
  id: text()
    .primaryKey()
    .references(() => historyEntriesTable.id, { onDelete: 'cascade' }),
  /** The quote of each other favourite, which gives its market amount and its amount paid. */
  quotes: quoteListJson().notNull(),
});
