import type { Reader } from './readers';
import { MAX_HAN_ADVANCE, MIN_UNCHECKED_CONFIDENCE } from './recognitionSettings';
import type { RecognizedText } from '../../OcrPage';
import type { MenuLine } from '../MenuEntry';

/** The first pass turns Cyrillic and Greek into Latin letters of mixed case, and Hangul into Han. */
const GARBLED_PATTERN = /\p{Ll}\p{Lu}|\p{sc=Han}/u;

/** Returns whether the first reading of `line` can be shown without a second one. */
export function isFirstReadingFinal(
  { text, confidence, box, glyphHeight }: MenuLine,
  reader?: Reader
): boolean {
  if (confidence < MIN_UNCHECKED_CONFIDENCE) return false;
  if (!reader) return !GARBLED_PATTERN.test(text);
  // A text too short for its box lacks one of the traditional characters that the first pass omits.
  return reader.language === 'zh' && box.width < (MAX_HAN_ADVANCE * text.length + 1) * glyphHeight;
}

/** Returns the share of a name that its first reading `text` holds: 醤油 is a third of 醤油ラーメン. */
export function estimateCompleteness(
  text: string,
  secondReadings: RecognizedText[],
  { language }: Reader
): number {
  if (language === 'ko' || language === 'th') return 0;
  if (secondReadings.length === 0) return language === 'ja' ? 0 : 1;
  return Math.min(
    1,
    text.length / Math.min(...secondReadings.map((reading) => reading.text.length))
  );
}
