import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { BoundingBox } from '@core/api/scan';

import { decimal } from './columns';
import { historyEntriesTable } from './history';

export const scansTable = sqliteTable('scans', {
  id: text()
    .primaryKey()
    .references(() => historyEntriesTable.id, { onDelete: 'cascade' }),
  mode: text({ enum: ['ai', 'live'] }).notNull(),
  photoName: text(),
  photoAspectRatio: real(),
  isCurrencyUnknown: integer({ mode: 'boolean' }).notNull().default(false),
  isInThousands: integer({ mode: 'boolean' }).notNull().default(false),
  sourceLanguage: text(),
  requestedLanguage: text(),
  translationLanguage: text(),
  subtotal: decimal(),
  tax: decimal(),
  tip: decimal(),
  total: decimal(),
});

export const scanItemsTable = sqliteTable(
  'scanItems',
  {
    id: text().primaryKey(),
    scanId: text()
      .notNull()
      .references(() => scansTable.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    label: text().notNull(),
    translatedLabel: text(),
    isPartialTranslation: integer({ mode: 'boolean' }).notNull(),
    description: text(),
    section: text(),
    translatedSection: text(),
    amount: decimal().notNull(),
    orderQuantity: integer().notNull(),
    labelBoundingBox: text({ mode: 'json' }).$type<BoundingBox>(),
    priceBoundingBox: text({ mode: 'json' }).$type<BoundingBox>(),
  },
  (table) => [index('scanItemsByScan').on(table.scanId, table.position)]
);
