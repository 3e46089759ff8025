import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const entitlementTable = sqliteTable('entitlement', {
  id: integer().primaryKey(),
  isPro: integer({ mode: 'boolean' }).notNull(),
  plan: text({ enum: ['monthly', 'yearly', 'none'] }).notNull(),
  expiresAt: integer({ mode: 'timestamp_ms' }),
});

export const usageTable = sqliteTable('usage', {
  id: integer().primaryKey(),
  /** The local calendar date of the week's Monday. */
  weekStart: text().notNull(),
  aiScans: integer().notNull(),
  liveSessions: integer().notNull(),
});
