import { maxBy } from 'es-toolkit';

import type { LineReader } from './createLineReader';
import { estimateCompleteness, isFirstReadingFinal } from './judgeFirstReading';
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
    if (readings.some((reading) => isFinal(reading, reader))) break;
    readings.push(await readName(line, reader.model, readLine, rendering));
  }
  return readings.filter((reading) => reading.text !== '');
}

/** Returns the most plausible text of `line` from both passes, or '' when it is illegible. */
export async function readLabel(
  line: MenuLine,
  reader: Reader | undefined,
  readLine: LineReader
): Promise<string> {
  const text = cleanLabel(line.text);
  if (isFirstReadingFinal(line, reader)) return text;
  if (!reader) return '';

  const readings = await listSecondReadings(line, reader, readLine);
  const finalReading = readings.find((reading) => isFinal(reading, reader));
  if (finalReading) return finalReading.text;

  const firstScore = scoreReading(
    { text, confidence: FIRST_PASS_CONFIDENCE_FACTOR * line.confidence },
    reader.language
  );
  const candidates = [
    ...readings.map((reading) => ({
      text: reading.text,
      score: scoreReading(reading, reader.language),
    })),
    { text, score: firstScore * estimateCompleteness(text, readings, reader) ** 2 },
  ];
  const best = maxBy(candidates, ({ score }) => score);
  return best && best.score >= MIN_LEGIBLE_SCORE ? best.text : '';
}
