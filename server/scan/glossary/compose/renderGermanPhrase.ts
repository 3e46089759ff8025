import {
  ADJECTIVE_ENDINGS,
  COMPOUND_FORMS,
  DATIVE_PLURAL_PATTERN,
  DATIVE_PREPOSITIONS,
  getGermanGender,
} from './germanRules';
import type { NounPhrase } from './NounPhrase';
import { applyFirstRule, joinList, joinWords } from './words';

/** The ending of an adjective that is part of a glossary name: "gebraten-er Reis". */
const LEADING_ADJECTIVE_ENDING_PATTERN = /(?<=^\p{Ll}+)e[rs]?(?= )/u;

function isSingleWord({ noun, modifiers, sources }: NounPhrase): boolean {
  return !noun.includes(' ') && modifiers.length === 0 && sources.length === 0;
}

/** Writes "Tomatensuppe" where one plain noun describes another, and "Suppe mit …" otherwise. */
function mergeCompound(phrase: NounPhrase): NounPhrase {
  const [source, ...otherSources] = phrase.sources.map(mergeCompound);
  if (!source || otherSources.length > 0 || !isSingleWord(source) || phrase.noun.includes(' ')) {
    return phrase;
  }
  const needsHyphen = phrase.isNamedDish || source.role === 'dish';
  const lastPart = needsHyphen ? `-${phrase.noun}` : phrase.noun.toLowerCase();
  return { ...phrase, noun: applyFirstRule(source.noun, COMPOUND_FORMS) + lastPart, sources: [] };
}

/** A modifier is an adjective ("gegrillt"), a prefix ("Bio-") or a trailing phrase ("vom Fass"). */
export function renderGermanPhrase(phrase: NounPhrase, preposition = ''): string {
  const { noun, modifiers, sources, additions } = mergeCompound(phrase);
  const grammaticalCase = DATIVE_PREPOSITIONS.includes(preposition) ? 'dative' : 'nominative';
  const gender = getGermanGender(noun);
  const ending = ADJECTIVE_ENDINGS[grammaticalCase][gender];
  const isDativePlural = grammaticalCase === 'dative' && gender === 'plural';
  const declinedNoun = isDativePlural ? noun.replace(DATIVE_PLURAL_PATTERN, '$&n') : noun;
  const prefixes = modifiers.filter((modifier) => modifier.endsWith('-'));
  const adjectives = modifiers.filter((modifier) => !/ |-$/.test(modifier));
  const dependents = [...sources, ...additions].map((item) => renderGermanPhrase(item, 'mit'));
  return joinWords([
    ...adjectives.map((adjective) => adjective.replace(/el$/, 'l') + ending),
    prefixes.join('') + declinedNoun.replace(LEADING_ADJECTIVE_ENDING_PATTERN, ending),
    ...modifiers.filter((modifier) => modifier.includes(' ')),
    dependents.length > 0 && `mit ${joinList(dependents, 'und')}`,
  ]);
}
