import { foldText } from '@core/text/foldText';

import { BARE_VOLUME_PATTERN, CAPTION_WORDS, COUNTER, UNIT } from './captionWords';
import { cleanLabel } from '../cleanLabel';

const MEASURE = String.raw`\d[\d.,]* ?(?:${UNIT}|${COUNTER})(?!\p{L})`;
const MEASURE_OR_WORD_PATTERN = new RegExp(
  String.raw`${MEASURE}|${BARE_VOLUME_PATTERN.source}|\p{L}+`,
  'giu'
);

/** A number with its unit, such as "0,5 l", is one word. */
export function listWords(text: string): string[] {
  return (text.match(MEASURE_OR_WORD_PATTERN) ?? []).map((word) => cleanLabel(word) || word);
}

function isCaptionWord(word: string): boolean {
  return /^\d/.test(word) || CAPTION_WORDS.includes(foldText(word));
}

/** Returns whether `text` holds only words that label prices, as "small large" and "250 g" do. */
export function isCaption(text: string): boolean {
  const words = listWords(text);
  return words.length > 0 && words.every(isCaptionWord);
}
