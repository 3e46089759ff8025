import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { HISTORY_RANGES } from '@core/api/history';

export const settingsTable = sqliteTable('settings', {
  id: integer().primaryKey(),
  installationId: text().notNull(),
  homeCurrency: text().notNull(),
  /** The BCP 47 language that menus are translated into. */
  language: text().notNull(),
  offlineMode: integer({ mode: 'boolean' }).notNull().default(false),
  tipsSeen: integer({ mode: 'boolean' }).notNull().default(false),
  /** Pair codes such as EURUSD; `null` until the user edits the default list. */
  widgetPairs: text({ mode: 'json' }).$type<string[]>(),
  lastSourceCurrency: text(),
  livePair: text(),
  chartPair: text(),
  chartRange: text({ enum: HISTORY_RANGES }).notNull().default('3M'),
});

export const favoritesTable = sqliteTable('favorites', {
  code: text().primaryKey(),
  position: integer().notNull(),
});
