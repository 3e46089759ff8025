import type { AppLanguage } from '@core/languages';

import type { NounPhrase } from './NounPhrase';
import { renderChinesePhrase } from './renderChinesePhrase';
import { renderEnglishPhrase } from './renderEnglishPhrase';
import { renderGermanPhrase } from './renderGermanPhrase';
import { renderJapanesePhrase } from './renderJapanesePhrase';
import { renderRomancePhrase } from './renderRomancePhrase';
import { ROMANCE_RULES } from './romanceRules';

/** `preposition` is the translated preposition that governs `phrase`, if any. */
type PhraseRenderer = (phrase: NounPhrase, preposition?: string) => string;

export const PHRASE_RENDERERS: Record<AppLanguage, PhraseRenderer> = {
  en: renderEnglishPhrase,
  es: (phrase) => renderRomancePhrase(phrase, ROMANCE_RULES.es),
  fr: (phrase) => renderRomancePhrase(phrase, ROMANCE_RULES.fr),
  de: renderGermanPhrase,
  ja: renderJapanesePhrase,
  zh: renderChinesePhrase,
};
