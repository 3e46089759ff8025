import { APP_LANGUAGES } from '@core/languages';

/** The menu languages that the glossary reads. */
export const SOURCE_LANGUAGES = [...APP_LANGUAGES, 'it', 'pt', 'ko', 'th', 'vi', 'id'] as const;

export type SourceLanguage = (typeof SOURCE_LANGUAGES)[number];
