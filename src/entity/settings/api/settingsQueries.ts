import { settingsTable, type AppDatabase } from '~/shared/database';
import type { StorageServices } from '~/shared/services';

export const SETTINGS_QUERY_KEY = ['settings'];

export type Settings = Omit<typeof settingsTable.$inferSelect, 'id'>;

export function getSettings(database: AppDatabase): Settings {
  const settings = database.select().from(settingsTable).get();
  if (!settings) throw new Error('The settings row is missing: insertDefaultSettings has not run');
  return settings;
}

export function updateSettings(
  { database, queryClient }: StorageServices,
  changes: Partial<Settings>
): void {
  database.update(settingsTable).set(changes).run();
  queryClient.setQueryData(SETTINGS_QUERY_KEY, getSettings(database));
}
