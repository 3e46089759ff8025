import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { decimal } from './columns';

export const customRulesTable = sqliteTable('customRules', {
  id: text().primaryKey(),
  from: text().notNull(),
  to: text().notNull(),
  name: text(),
  fixedRate: decimal(),
  isFixedRateInverted: integer({ mode: 'boolean' }).notNull(),
  feePct: decimal().notNull(),
  flatFee: decimal().notNull(),
  isActive: integer({ mode: 'boolean' }).notNull(),
  activatedAt: integer({ mode: 'timestamp_ms' }),
});
