import { maxBy, meanBy, partition } from 'es-toolkit';

import type { LineReader } from './createLineReader';
import {
  CHINESE_READER,
  JAPANESE_READER,
  LATIN_READERS,
  type Reader,
  SCRIPT_READERS,
  type ScriptReader,
} from './readers';
import {
  MIN_FINAL_LANGUAGE_SCORE,
  MIN_KNOWN_SCRIPT_CONFIDENCE,
  MIN_LANGUAGE_SCORE,
} from './recognitionSettings';
import { scoreReading } from './scoreReading';
import { tryScript } from './tryScript';
import type { RecognizedText } from '../../OcrPage';
import type { MenuLine } from '../MenuEntry';

export interface CurrencyClues {
  /** The currency that the first pass gives evidence for. */
  currencyCode?: string;
  currencyHint?: string;
}

interface LanguageClues extends CurrencyClues {
  /** Only the currency tells Japanese names in kanji alone from Chinese ones. */
  isPricedInYen: boolean;
}

function scoreReadings(readings: RecognizedText[], { language }: Reader): number {
  if (readings.length === 0) return 0;
  return meanBy(readings, (reading) => scoreReading(reading, language));
}

/** Han names decide, even where a longer English name follows each. */
function scoreFirstPass(
  names: MenuLine[],
  clues: LanguageClues
): { reader: Reader; score: number }[] {
  const hanReader = clues.isPricedInYen ? JAPANESE_READER : CHINESE_READER;
  const hanNames = names.map((name) => ({ ...name, text: name.text.replace(/\P{sc=Han}/gu, '') }));
  const hanCandidate = { reader: hanReader, score: scoreReadings(hanNames, hanReader) };
  if (hanCandidate.score >= MIN_FINAL_LANGUAGE_SCORE) return [hanCandidate];
  return [
    ...LATIN_READERS.map((reader) => ({ reader, score: scoreReadings(names, reader) })),
    hanCandidate,
  ];
}

/** Each trial loads a model, so the likely readers come first, and legible names need no others. */
function listTrialReaders(
  names: MenuLine[],
  { currencyCode, currencyHint }: CurrencyClues
): ScriptReader[] {
  const [likelyReaders, otherReaders] = partition(
    SCRIPT_READERS,
    (reader) => reader.currencyCode === (currencyCode ?? currencyHint)
  );
  const isLegible = meanBy(names, (name) => name.confidence) >= MIN_KNOWN_SCRIPT_CONFIDENCE;
  return isLegible ? likelyReaders : [...likelyReaders, ...otherReaders];
}

/** Chooses the language of a menu. Returns `undefined` for one that the glossary does not cover. */
export async function chooseReader(
  names: MenuLine[],
  clues: LanguageClues,
  readLine: LineReader
): Promise<Reader | undefined> {
  const candidates = scoreFirstPass(names, clues);
  for (const reader of listTrialReaders(names, clues)) {
    const score = scoreReadings(await tryScript(names, reader, readLine), reader);
    if (score >= MIN_FINAL_LANGUAGE_SCORE) return reader;
    candidates.push({ reader, score });
  }
  const best = maxBy(candidates, ({ score }) => score);
  return best && best.score >= MIN_LANGUAGE_SCORE ? best.reader : undefined;
}
