import { getLocales, type Locale } from 'expo-localization';

/** Returns the locale of numbers and dates: the device's language with its region setting. */
export function getFormatLocale(locale: Locale = getLocales()[0]): string {
  const { languageCode, regionCode } = locale;
  return [languageCode ?? 'en', regionCode].filter(Boolean).join('-');
}
