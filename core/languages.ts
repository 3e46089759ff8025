/** The languages of the app's own text, of currency names and of glossary translations. */
export const APP_LANGUAGES = ['en', 'es', 'fr', 'de', 'ja', 'zh'] as const;

export type AppLanguage = (typeof APP_LANGUAGES)[number];

/** Returns the app language of a BCP 47 `languageTag`, such as `zh` for `zh-Hans-CN`. */
export function findAppLanguage(languageTag: string): AppLanguage | undefined {
  const [languageCode] = languageTag.toLowerCase().split('-');
  return APP_LANGUAGES.find((language) => language === languageCode);
}
