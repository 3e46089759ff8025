/** After this time the second pass reads no more lines. */
export const REREAD_TIMEOUT_MS = 3000;
/** The share of a detected box that its glyphs fill. */
export const GLYPH_HEIGHT_SHARE = 0.75;

/** The area of a raised symbol, in price heights from the price's top left corner. */
export const RAISED_SYMBOL_BOX = { x: -0.6, y: -0.1, width: 0.85, height: 0.65 };

export const SYMBOL_LINE_COUNT = 2;
export const SCRIPT_LINE_COUNT = 3;

/** The first pass reads a line with at least this confidence when it knows its script. */
export const MIN_FIRST_PASS_CONFIDENCE = 0.7;
/** A line with fewer characters per line height than this has omitted ones. */
export const MIN_CHARACTER_DENSITY = 0.9;
/** By area, of the lines without a price. */
export const MIN_ILLEGIBLE_SHARE = 0.4;
export const MIN_LINE_ELONGATION = 3;
/** A model reads a script other than its own with a lower confidence. */
export const MIN_SECOND_PASS_CONFIDENCE = 0.8;
/** A model can read a barcode confidently as fewer letters than this. */
export const MIN_SCRIPT_LETTER_COUNT = 6;
