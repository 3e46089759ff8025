import { sql } from 'drizzle-orm';
import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

import migrations from './migrations/migrations';

export type AppDatabase = BaseSQLiteDatabase<'sync', unknown>;

export async function prepareDatabase(database: AppDatabase): Promise<void> {
  // The Expo migrator uses only what every synchronous SQLite driver has.
  await migrate(database as ExpoSQLiteDatabase, migrations);
  // Enabled after the migrations: rebuilding a parent table would cascade to its children.
  database.run(sql`PRAGMA foreign_keys = ON`);
}
