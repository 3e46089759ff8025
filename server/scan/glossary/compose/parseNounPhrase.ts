import type { AppLanguage } from '@core/languages';

import type { GlossaryEntry } from '../lexicon/GlossaryEntry';
import type { SourceLanguage } from '../sourceLanguages';
import type { NounPhrase } from './NounPhrase';

/** These say "chicken soup"; the other source languages say "soup chicken". */
const HEAD_FINAL_LANGUAGES: SourceLanguage[] = ['en', 'de', 'ja', 'zh', 'ko'];
/** "Ham and cheese omelette", but "omelette with ham, cheese and onion". */
const MAX_SOURCE_COUNT = 2;

/** Gives each modifier to the next noun, and each part the noun before it. `entries` is head-final. */
function groupNouns(entries: GlossaryEntry[], targetLanguage: AppLanguage): NounPhrase[] {
  const phrases: NounPhrase[] = [];
  let modifiers: string[] = [];
  for (const { role, translations, description } of entries) {
    const word = translations[targetLanguage];
    if (role === 'modifier') modifiers.push(word);
    if (role !== 'dish' && role !== 'ingredient' && role !== 'part') continue;

    const hasSource = role === 'part' && modifiers.length === 0 && phrases.at(-1)?.role !== 'dish';
    const source = hasSource ? phrases.pop() : undefined;
    phrases.push({
      noun: word,
      role,
      modifiers: source?.modifiers ?? modifiers,
      sources: source ? [{ ...source, modifiers: [] }] : [],
      additions: [],
      isNamedDish: description !== undefined,
    });
    modifiers = [];
  }
  phrases.at(-1)?.modifiers.push(...modifiers);
  return phrases;
}

/** Arranges the nouns and modifiers of one clause under their head. Needs at least one noun. */
export function parseNounPhrase(
  entries: GlossaryEntry[],
  sourceLanguage: SourceLanguage,
  targetLanguage: AppLanguage
): NounPhrase | undefined {
  const reorder = <Item>(items: Item[]): Item[] =>
    HEAD_FINAL_LANGUAGES.includes(sourceLanguage) ? items : [...items].reverse();
  const phrases = groupNouns(reorder([...new Set(entries)]), targetLanguage);
  const head = phrases.findLast((phrase) => phrase.role === 'dish') ?? phrases.at(-1);
  if (!head) return undefined;

  const dependents = reorder(phrases.filter((phrase) => phrase !== head));
  return head.role === 'dish' && dependents.length <= MAX_SOURCE_COUNT
    ? { ...head, sources: dependents }
    : { ...head, additions: dependents };
}
