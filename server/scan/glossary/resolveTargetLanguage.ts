import { type AppLanguage, findAppLanguage } from '@core/languages';

/** Returns the glossary target for a BCP 47 `languageTag`, or English when there is none. */
export function resolveTargetLanguage(languageTag: string): AppLanguage {
  return findAppLanguage(languageTag) ?? 'en';
}
