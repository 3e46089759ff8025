import type { AppLanguage } from '@core/languages';

import type { NounPhrase } from './NounPhrase';
import { renderEnglishPhrase } from './renderEnglishPhrase';
import { renderGermanPhrase } from './renderGermanPhrase';
import { renderRomancePhrase } from './renderRomancePhrase';
import { ROMANCE_RULES } from './romanceRules';

function renderJapanesePhrase({ noun, modifiers, sources, additions }: NounPhrase): string {
  const additionText = additions.map(renderJapanesePhrase).join('と');
  const sourceText = sources.map(renderJapanesePhrase).join('と');
  return [
    additionText && `${additionText}入り`,
    ...modifiers,
    sourceText && `${sourceText}の`,
    noun,
  ].join('');
}

function renderChinesePhrase({ noun, modifiers, sources, additions }: NounPhrase): string {
  return [
    ...additions.map(renderChinesePhrase),
    ...modifiers,
    ...sources.map(renderChinesePhrase),
    noun,
  ].join('');
}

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
