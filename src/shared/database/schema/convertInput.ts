import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { decimal } from './columns';

/** The amount and the base row of the Convert screen. */
export const convertInputTable = sqliteTable('convertInput', {
  id: integer().primaryKey(),
  currencyCode: text().notNull(),
  amount: decimal().notNull(),
});
