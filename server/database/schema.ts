import {
  date,
  doublePrecision,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

const dailyRateColumns = {
  code: text('code').notNull(),
  date: date('date').notNull(),
  rate: doublePrecision('rate').notNull(),
};

export const dailyRates = pgTable('daily_rates', dailyRateColumns, (table) => [
  primaryKey({ columns: [table.code, table.date] }),
]);

export const latestRates = pgTable(
  'latest_rates',
  { ...dailyRateColumns, fetchedAt: timestamp('fetched_at', { withTimezone: true }).notNull() },
  (table) => [primaryKey({ columns: [table.code] })]
);

/** The contiguous range of dates that has been copied from the provider into `daily_rates`. */
export const historyCoverage = pgTable('history_coverage', {
  base: text('base').primaryKey(),
  startDate: date('start_date').notNull(),
  endDate: date('end_date').notNull(),
});

/** Changes with each write to `daily_rates`, which invalidates every instance's history cache. */
export const historyRevision = pgTable('history_revision', {
  base: text('base').primaryKey(),
  revision: uuid('revision').notNull().defaultRandom(),
});

export const scanUsage = pgTable(
  'scan_usage',
  {
    date: date('date').notNull(),
    installationId: text('installation_id').notNull(),
    scanCount: integer('scan_count').notNull(),
  },
  (table) => [primaryKey({ columns: [table.date, table.installationId] })]
);
