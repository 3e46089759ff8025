import type { AppLanguage } from '@core/languages';

import type { NounPhrase } from './NounPhrase';
import { joinList, joinWords } from './words';
import { renderGermanPhrase } from './renderGermanPhrase';
import { renderRomancePhrase } from './renderRomancePhrase';

/** An English name that already has a preposition cannot stand before another noun. */
const ENGLISH_PREPOSITION_PATTERN = /(^| )(with|in|on|of) /;

function renderEnglishPhrase({ noun, modifiers, sources, additions }: NounPhrase): string {
  const sourceTexts = sources.map(renderEnglishPhrase);
  const hasDishSource = sources.some((source) => source.role === 'dish');
  const sourceText = hasDishSource ? joinWords(sourceTexts) : joinList(sourceTexts, 'and');
  const isTrailing = (text: string): boolean => ENGLISH_PREPOSITION_PATTERN.test(text);
  return joinWords([
    ...modifiers.filter((modifier) => !isTrailing(modifier)),
    isTrailing(sourceText) ? `${noun}: ${sourceText}` : joinWords([sourceText, noun]),
    ...modifiers.filter(isTrailing),
    additions.length > 0 && `with ${joinList(additions.map(renderEnglishPhrase), 'and')}`,
  ]);
}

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
  es: (phrase) => renderRomancePhrase(phrase, 'es'),
  fr: (phrase) => renderRomancePhrase(phrase, 'fr'),
  de: renderGermanPhrase,
  ja: renderJapanesePhrase,
  zh: renderChinesePhrase,
};
