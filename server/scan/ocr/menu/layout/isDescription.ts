import { MAX_NAME_WIDTH, MIN_LEGIBLE_CONFIDENCE } from './layoutSettings';
import type { MenuBlock } from '../MenuEntry';

/** A lower-case start, unless it is a badge or a pictogram before a name in capitals. */
const CONTINUATION_PATTERN = /^[\p{Ll}(（](?!.*\p{Lu}{4})/u;
const LIST_PATTERN = /[,，、]\D.*[,，、]\D/;

/** Returns whether a line reads like a list of ingredients or a sentence rather than a name. */
export function isDescription({ text, confidence, box, glyphHeight }: MenuBlock): boolean {
  if (box.width > MAX_NAME_WIDTH * glyphHeight) return true;
  return (
    confidence >= MIN_LEGIBLE_CONFIDENCE &&
    (CONTINUATION_PATTERN.test(text) || LIST_PATTERN.test(text))
  );
}
