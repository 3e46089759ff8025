import { maxBy } from 'es-toolkit';

import type { LineReader } from './createLineReader';
import { LATIN_READERS, type Reader } from './readers';
import { readName } from './readName';
import {
  FIRST_PASS_CONFIDENCE_FACTOR,
  MIN_FINAL_LATIN_CONFIDENCE,
  MIN_FINAL_READING_SCORE,
  MIN_LEGIBLE_SCORE,
  RENDERINGS,
} from './recognitionSettings';
import { scoreReading } from './scoreReading';
import type { RecognizedText } from '../../OcrPage';
import { cleanLabel } from '../cleanLabel';
import { MIN_LEGIBLE_CONFIDENCE } from '../layout/layoutSettings';
import type { MenuLine } from '../MenuEntry';

/** The models of the other scripts are confident of wrong readings too, so the glossary decides. */
function isFinal(reading: RecognizedText, reader: Reader): boolean {
  if (LATIN_READERS.includes(reader)) return reading.confidence >= MIN_FINAL_LATIN_CONFIDENCE;
  return scoreReading(reading, reader.language) >= MIN_FINAL_READING_SCORE;
}

async function listSecondReadings(
  line: MenuLine,
  reader: Reader,
  readLine: LineReader
): Promise<RecognizedText[]> {
  const readings: RecognizedText[] = [];
  for (const rendering of RENDERINGS) {
    if (!reader.model || readings.some((reading) => isFinal(reading, reader))) break;
    readings.push(await readName(line, reader.model, readLine, rendering));
  }
  return readings.filter((reading) => reading.text !== '');
}

/** The first pass is the better reader of kanji, but it omits kana: 醤油ラーメン is not 醤油. */
function isFirstReadingUsable(
  text: string,
  secondReadings: RecognizedText[],
  { language }: Reader
): boolean {
  if (language === 'ja')
    return secondReadings.some((reading) => reading.text.length <= text.length);
  return language !== 'ko' && language !== 'th';
}

/** Returns the most plausible text of `line` from both passes, or '' when it is illegible. */
export async function readLabel(
  line: MenuLine,
  reader: Reader | undefined,
  readLine: LineReader
): Promise<string> {
  const text = cleanLabel(line.text);
  if (!reader)
    return line.confidence >= MIN_LEGIBLE_CONFIDENCE && /^\P{sc=Han}+$/u.test(text) ? text : '';

  const readings = await listSecondReadings(line, reader, readLine);
  if (isFirstReadingUsable(text, readings, reader)) {
    const factor = readings.length > 0 ? FIRST_PASS_CONFIDENCE_FACTOR : 1;
    readings.push({ text, confidence: factor * line.confidence });
  }
  const getScore = (reading: RecognizedText): number => scoreReading(reading, reader.language);
  const best = maxBy(readings, getScore);
  return best && getScore(best) >= MIN_LEGIBLE_SCORE ? best.text : '';
}
