import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const rateSnapshotTable = sqliteTable('rateSnapshot', {
  id: integer().primaryKey(),
  base: text().notNull(),
  rates: text({ mode: 'json' }).$type<Record<string, number>>().notNull(),
  rateDates: text({ mode: 'json' }).$type<Record<string, string>>().notNull(),
  /** The server's last sync, as an ISO timestamp. */
  fetchedAt: text().notNull(),
  /** When this device downloaded the snapshot. */
  receivedAt: integer({ mode: 'timestamp_ms' }).notNull(),
});
