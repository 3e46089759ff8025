import { drizzle } from 'drizzle-orm/expo-sqlite';
import { openDatabaseSync } from 'expo-sqlite';

import type { AppDatabase } from '~/shared/database';

export function openDeviceDatabase(): AppDatabase {
  const connection = openDatabaseSync('pennyglass.db');
  connection.execSync('PRAGMA journal_mode = WAL');
  return drizzle(connection);
}
