import { getLocales } from 'expo-localization';

import { insertDefaultFavorites } from '~/entity/currency';
import { getSettings, insertDefaultSettings } from '~/entity/settings';
import { prepareDatabase } from '~/shared/database/prepareDatabase';
import { createQueryClient, type AppServices } from '~/shared/services';

/** Migrates the database, stores the first-launch defaults and completes the services. */
export async function initializeApp(
  entryServices: Omit<AppServices, 'queryClient'>
): Promise<AppServices> {
  const services = { ...entryServices, queryClient: createQueryClient() };
  await prepareDatabase(services.database);
  insertDefaultSettings(services.database, getLocales()[0]);
  insertDefaultFavorites(services, getSettings(services.database).homeCurrency);
  return services;
}
