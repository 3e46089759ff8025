/** A character class of the letters of Latin, Greek, Cyrillic, Armenian, Hebrew and Arabic. */
export const WORD_LETTER =
  '[A-Za-zÀ-ÖØ-öø-ɏ\\u0370-\\u0587\\u05d0-\\u05ea\\u0620-\\u064a\\u0671-\\u06d3\\u1e00-\\u1eff]';

const WORD_LETTER_PATTERN = new RegExp(WORD_LETTER);

/** Returns whether `character` is a letter of a script that separates its words with spaces. */
export function isWordLetter(character: string): boolean {
  return WORD_LETTER_PATTERN.test(character);
}
