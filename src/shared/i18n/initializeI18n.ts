// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { getLocales, type Locale } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { findAppLanguage, type AppLanguage } from '@core/languages';

import { RESOURCES } from './resources';

/** Returns the first of the user's preferred languages that the app is translated into. */
export function selectAppLanguage(locales: Locale[]): AppLanguage {
  return locales.map(({ languageTag }) => findAppLanguage(languageTag)).find(Boolean) ?? 'en';
}

export async function initializeI18n(): Promise<void> {
  await i18next.use(initReactI18next).init({
    resources: RESOURCES,
    lng: selectAppLanguage(getLocales()),
    fallbackLng: 'en',
    // React Native renders text as text, so HTML escaping would show as entities.
    interpolation: { escapeValue: false },
  });
}
