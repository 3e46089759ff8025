import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { HISTORY_RANGES } from '@core/api/history';
import type { DatedRate } from '@core/rate/dailyRate';

/** The stored history of one currency against USD. Two series give any pair in either direction. */
export const rateSeriesTable = sqliteTable(
  'rateSeries',
  {
    currencyCode: text().notNull(),
    range: text({ enum: HISTORY_RANGES }).notNull(),
    /** The `fetchedAt` of the rate snapshot that was current at the download. */
    ratesFetchedAt: text().notNull(),
    points: text({ mode: 'json' }).$type<DatedRate[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.currencyCode, table.range] })]
);
