import type { Locale } from 'expo-localization';

/** The languages that menus can be translated into, each under its own name. */
export const TRANSLATION_LANGUAGE_NAMES: Record<string, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  ja: '日本語',
  zh: '简体中文',
  id: 'Bahasa Indonesia',
  cs: 'Čeština',
  da: 'Dansk',
  it: 'Italiano',
  hu: 'Magyar',
  nl: 'Nederlands',
  nb: 'Norsk',
  pl: 'Polski',
  pt: 'Português',
  ro: 'Română',
  fi: 'Suomi',
  sv: 'Svenska',
  vi: 'Tiếng Việt',
  tr: 'Türkçe',
  el: 'Ελληνικά',
  ru: 'Русский',
  uk: 'Українська',
  he: 'עברית',
  ar: 'العربية',
  hi: 'हिन्दी',
  th: 'ไทย',
  ko: '한국어',
};

export function getLanguageName(languageTag: string): string {
  const [languageCode = ''] = languageTag.split('-');
  return TRANSLATION_LANGUAGE_NAMES[languageCode] ?? languageTag;
}

export function getDefaultTranslationLanguage({ languageCode }: Locale): string {
  return languageCode && languageCode in TRANSLATION_LANGUAGE_NAMES ? languageCode : 'en';
}
