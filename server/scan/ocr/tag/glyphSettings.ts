/** Only the tallest numbers of a tag are inspected, since each costs further recognitions. */
export const MAX_INSPECTED_BLOCK_COUNT = 4;

/** Multiples of the block's height. The detector's box often ends before the small digits. */
export const CROP_MARGIN = 0.4;
export const CROP_RIGHT_MARGIN = 1;
/** Every crop is scaled to this many rows before its glyphs are measured. */
export const ANALYSIS_HEIGHT = 160;

/**
 * A pixel is ink from this point between the background (0) and the print (1). The second value
 * separates glyphs that touch in a blurred photo.
 */
export const MIN_INK_COVERAGES = [0.5, 0.75];

/** The height of the integer's digits, as a multiple of the block's height. */
export const MIN_INTEGER_HEIGHT = 0.45;
export const MAX_INTEGER_HEIGHT = 1.6;
/** Taller digits are full size, and look small only after a digit that touches other print. */
export const MAX_SMALL_ROW_HEIGHT = 0.75;
/** The side of the square before a block of cents that is searched for their integer, likewise. */
export const MISSED_INTEGER_SIZE = 1.8;

/** Multiples of the height of the integer's last digit. */
export const MIN_SMALL_GLYPH_HEIGHT = 0.22;
export const MAX_SMALL_GLYPH_HEIGHT = 0.86;
/** A multiple of the height of the preceding glyph. */
export const MAX_SMALL_GLYPH_GAP = 0.6;

/** The blank border around glyphs that are read again, as a multiple of their height. */
export const RECOGNITION_PADDING = 0.2;
/** The recognizer merges narrow glyphs, so their image is widened by this factor. */
export const RECOGNITION_STRETCH = 1.4;

export const MIN_SMALL_DIGITS_CONFIDENCE = 0.85;
/** Digits of one size are read with nearly full confidence, and merged cents lower it. */
export const MIN_INTEGER_CONFIDENCE = 0.92;
export const MIN_PRICE_CONFIDENCE = 0.7;
/** Below this confidence, text is typically another script read as Latin lookalikes. */
export const MIN_LABEL_CONFIDENCE = 0.85;
