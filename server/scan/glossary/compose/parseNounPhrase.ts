import type { AppLanguage } from '@core/languages';

import { CONNECTOR_ROLES, type GlossaryEntry } from '../lexicon/GlossaryEntry';
import type { SourceLanguage } from '../sourceLanguages';
import { groupNouns } from './groupNouns';
import type { NounPhrase } from './NounPhrase';
import { HEAD_FINAL_LANGUAGES, VERB_FINAL_LANGUAGES } from './wordOrder';

/** "Ham and cheese omelette", but "omelette with ham, cheese and onion". */
const MAX_SOURCE_COUNT = 2;

function containsWords(text: string, words: string): boolean {
  return [words, words.replace(/s$/, '')].some((form) => ` ${text} `.includes(` ${form} `));
}

/** Drops a repeated entry, and one that a dish already names: the "pork" next to "pork cutlet". */
function removeRedundantEntries(entries: GlossaryEntry[]): GlossaryEntry[] {
  const dishes = entries.filter((entry) => entry.role === 'dish');
  return entries.filter((entry, index) => {
    if (CONNECTOR_ROLES.includes(entry.role)) return true;
    const name = entry.translations.en;
    const isNamedByDish = dishes.some((dish) => containsWords(dish.translations.en, name));
    return entries.indexOf(entry) === index && (entry.role === 'dish' || !isNamedByDish);
  });
}

/** Arranges the nouns and modifiers of one clause under their head. Needs at least one noun. */
export function parseNounPhrase(
  entries: GlossaryEntry[],
  sourceLanguage: SourceLanguage,
  targetLanguage: AppLanguage
): NounPhrase | undefined {
  const reorder = <Item>(items: Item[]): Item[] =>
    HEAD_FINAL_LANGUAGES.includes(sourceLanguage) ? items : [...items].reverse();
  const headFinalEntries = reorder(removeRedundantEntries(entries));
  const isVerbFinal = VERB_FINAL_LANGUAGES.includes(sourceLanguage);
  const phrases = groupNouns(headFinalEntries, isVerbFinal, targetLanguage);
  const head =
    phrases.findLast((phrase) => phrase.role === 'dish') ??
    phrases.findLast((phrase) => phrase.role !== 'condiment') ??
    phrases.at(-1);
  if (!head) return undefined;

  const styles = headFinalEntries.filter((entry) => entry.role === 'style');
  const modifiers = [
    ...styles.map((style) => style.translations[targetLanguage]),
    ...head.modifiers,
  ];
  const dependents = reorder(phrases.filter((phrase) => phrase !== head));
  if (head.role !== 'dish' || dependents.length > MAX_SOURCE_COUNT) {
    return { ...head, modifiers, additions: dependents };
  }
  // In "chicken curry rice" the chicken belongs to the curry.
  const innerDish = dependents.findLast((phrase) => phrase.role === 'dish');
  const sides = dependents.filter(({ role }) => role === 'side' || role === 'condiment');
  const ingredients = dependents.filter(
    (phrase) => phrase !== innerDish && !sides.includes(phrase)
  );
  const sources = innerDish ? [{ ...innerDish, sources: ingredients }] : ingredients;
  return { ...head, modifiers, sources, additions: sides };
}
