import type { SourceLanguage } from '../sourceLanguages';
import { foldText } from './foldText';
import type { GlossaryEntry, Spelling } from './GlossaryEntry';
import { isInflectedLanguage, stemWord } from './morphology';
import { listMarks, splitWords } from './spans';

/** The spellings that fold to one `key`, such as "bò" (beef) and "bơ" (avocado). */
export interface Term {
  key: string;
  readings: { marks: string[]; entry: GlossaryEntry }[];
}

export interface Lexicon {
  language: SourceLanguage;
  termsByPrefix: Map<string, Term[]>;
  termsBySuffix: Map<string, Term[]>;
  entriesByStem: Map<string, GlossaryEntry[]>;
}

export const AFFIX_LENGTH = 2;

function appendValue<Value>(map: Map<string, Value[]>, key: string, value: Value): void {
  const values = map.get(key);
  if (values) values.push(value);
  else map.set(key, [value]);
}

/** Indexes `spellings`. Of two identical spellings, the earlier one wins. */
export function buildLexicon(spellings: Spelling[], language: SourceLanguage): Lexicon {
  const termsByKey = new Map<string, Term>();
  const entriesByStem = new Map<string, GlossaryEntry[]>();
  for (const { text, entry } of spellings) {
    const foldedText = foldText(text);
    const { key } = foldedText;
    const marks = listMarks(foldedText);
    const term = termsByKey.get(key) ?? { key, readings: [] };
    if (term.readings.some((reading) => reading.marks.join() === marks.join())) continue;
    termsByKey.set(key, { key, readings: term.readings.concat({ marks, entry }) });
    if (!isInflectedLanguage(language)) continue;
    const stems = splitWords(foldedText).map(({ start, end }) =>
      stemWord(key.slice(start, end), language)
    );
    appendValue(entriesByStem, stems.join(''), entry);
  }

  const termsByPrefix = new Map<string, Term[]>();
  const termsBySuffix = new Map<string, Term[]>();
  for (const term of termsByKey.values()) {
    appendValue(termsByPrefix, term.key.slice(0, AFFIX_LENGTH), term);
    appendValue(termsBySuffix, term.key.slice(-AFFIX_LENGTH), term);
  }
  return { language, termsByPrefix, termsBySuffix, entriesByStem };
}
