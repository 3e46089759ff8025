import type { SourceLanguage } from '../sourceLanguages';
import { type FoldedLabel, foldLabel } from './foldLabel';
import type { GlossaryEntry, Spelling } from './GlossaryEntry';
import { isInflectedLanguage, stemWord } from './morphology';
import { getScript, listMarks, splitWords } from './spans';

/** The spellings that fold to one `key`, such as "bò" (beef) and "bơ" (avocado). */
export interface Term {
  key: string;
  readings: { marks: string[]; entry: GlossaryEntry }[];
}

export interface Lexicon {
  language: SourceLanguage;
  termsByPrefix: Map<string, Term[]>;
  /** The terms that are long enough for a correction. */
  longTermsByPrefix: Map<string, Term[]>;
  longTermsBySuffix: Map<string, Term[]>;
  entriesByStem: Map<string, GlossaryEntry[]>;
}

export const PREFIX_LENGTH = 3;
/** At most half of the shortest correctable term, so that one error leaves one affix intact. */
export const AFFIX_LENGTH = 2;

function appendValue<Value>(map: Map<string, Value[]>, key: string, value: Value): void {
  const values = map.get(key);
  if (values) values.push(value);
  else map.set(key, [value]);
}

function addTerm(lexicon: Lexicon, text: FoldedLabel): Term {
  const { key } = text;
  const term: Term = { key, readings: [] };
  appendValue(lexicon.termsByPrefix, key.slice(0, PREFIX_LENGTH), term);
  if (key.length >= getScript(text, 0).minCorrectedLength) {
    appendValue(lexicon.longTermsByPrefix, key.slice(0, AFFIX_LENGTH), term);
    appendValue(lexicon.longTermsBySuffix, key.slice(-AFFIX_LENGTH), term);
  }
  return term;
}

function addStem(lexicon: Lexicon, text: FoldedLabel, { entry, isFallback }: Spelling): void {
  const stem = splitWords(text)
    .map(({ start, end }) => stemWord(text.key.slice(start, end), lexicon.language))
    .join('');
  if (!isFallback || !lexicon.entriesByStem.has(stem))
    appendValue(lexicon.entriesByStem, stem, entry);
}

/** Indexes `spellings`. Of two identical spellings, the earlier one wins. */
export function buildLexicon(spellings: Spelling[], language: SourceLanguage): Lexicon {
  const lexicon: Lexicon = {
    language,
    termsByPrefix: new Map(),
    longTermsByPrefix: new Map(),
    longTermsBySuffix: new Map(),
    entriesByStem: new Map(),
  };
  const termsByKey = new Map<string, Term>();
  for (const spelling of spellings) {
    const text = foldLabel(spelling.text);
    if (spelling.isFallback && termsByKey.has(text.key)) continue;
    const term = termsByKey.get(text.key) ?? addTerm(lexicon, text);
    const marks = listMarks(text);
    if (term.readings.some((reading) => reading.marks.join() === marks.join())) continue;
    term.readings = term.readings.concat({ marks, entry: spelling.entry });
    termsByKey.set(text.key, term);
    if (isInflectedLanguage(language)) addStem(lexicon, text, spelling);
  }
  return lexicon;
}
