import { MAX_NAME_LENGTH, MIN_LEGIBLE_CONFIDENCE } from './layoutSettings';
import type { RecognizedText } from '../../OcrPage';

const CONTINUATION_PATTERN = /^[\p{Ll}(（]/u;
const LIST_PATTERN = /[,，、]\D.*[,，、]\D/;

/** Returns whether a line reads like a list of ingredients or a sentence rather than a name. */
export function isDescription({ text, confidence }: RecognizedText): boolean {
  if (text.length > MAX_NAME_LENGTH) return true;
  return (
    confidence >= MIN_LEGIBLE_CONFIDENCE &&
    (CONTINUATION_PATTERN.test(text) || LIST_PATTERN.test(text))
  );
}
