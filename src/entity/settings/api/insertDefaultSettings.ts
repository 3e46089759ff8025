import type { Locale } from 'expo-localization';

import { settingsTable, SINGLE_ROW_ID, type AppDatabase } from '~/shared/database';
import { createId } from '~/shared/lib/createId';

import { getDefaultHomeCurrency } from '../model/getDefaultHomeCurrency';
import { getDefaultTranslationLanguage } from '../model/translationLanguages';

/** Creates the settings on first launch from `deviceLocale`; later calls change nothing. */
export function insertDefaultSettings(database: AppDatabase, deviceLocale: Locale): void {
  database
    .insert(settingsTable)
    .values({
      id: SINGLE_ROW_ID,
      installationId: createId(),
      homeCurrency: getDefaultHomeCurrency(deviceLocale),
      language: getDefaultTranslationLanguage(deviceLocale),
    })
    .onConflictDoNothing()
    .run();
}
