import { MAX_NAME_WIDTH, MIN_LEGIBLE_CONFIDENCE } from './layoutSettings';
import type { MenuBlock } from '../MenuEntry';

/** Unless the lower-case start is a badge or a pictogram before a name in capitals. */
const LOWER_CASE_START_PATTERN = /^[\p{Ll}(（](?!.*\p{Lu}{4})/u;
const UNOPENED_PARENTHESIS_PATTERN = /^[^(（,]*,[^(（]*[)）]$/;
const NUMBERED_NAME_PATTERN = /^\d{1,3}[.)]? ?\p{Lu}\p{L}{2}/u;
const LIST_PATTERN = /[,，、]\D.*[,，、]\D/;

export function startsMidSentence(text: string): boolean {
  return LOWER_CASE_START_PATTERN.test(text) || UNOPENED_PARENTHESIS_PATTERN.test(text);
}

/** Returns whether a line reads like a list of ingredients or a sentence rather than a name. */
export function isDescription({ text, confidence, box, glyphHeight }: MenuBlock): boolean {
  if (NUMBERED_NAME_PATTERN.test(text)) return false;
  if (box.width > MAX_NAME_WIDTH * glyphHeight) return true;
  return (
    confidence >= MIN_LEGIBLE_CONFIDENCE && (startsMidSentence(text) || LIST_PATTERN.test(text))
  );
}
