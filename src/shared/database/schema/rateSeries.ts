import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { HISTORY_RANGES } from '@core/api/history';

/** The stored history of one currency against USD. Two series give any pair in either direction. */
export const rateSeriesTable = sqliteTable(
  'rateSeries',
  {
    currencyCode: text().notNull(),
    range: text({ enum: HISTORY_RANGES }).notNull(),
    points: text({ mode: 'json' }).$type<{ date: string; rate: number }[]>().notNull(),
    receivedAt: integer({ mode: 'timestamp_ms' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.currencyCode, table.range] })]
);
