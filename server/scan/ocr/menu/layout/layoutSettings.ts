// Lengths are in line heights.

/** The recognizer reads scripts that it does not know as digits, with less confidence than this. */
export const MIN_PRICE_CONFIDENCE = 0.7;
/** How many times larger or smaller than the median a price in the menu's usual notation can be. */
export const MAX_USUAL_PRICE_RATIO = 60;
/** The same for another notation, where a lost decimal mark is the likelier cause. */
export const MAX_UNUSUAL_PRICE_RATIO = 15;
export const MIN_PRICE_COUNT_FOR_MEDIAN = 4;
/** In a column where this share of the prices has cents, an integer may have lost its decimal mark. */
export const MIN_DECIMAL_SHARE = 0.3;
/** How many times larger or smaller than the median of its column a restored price can be. */
export const MAX_RESTORED_PRICE_RATIO = 3;
/** Relative to the glyphs of the other prices in its column. */
export const MIN_PRICE_SCALE = 0.7;
export const MIN_TRAILING_NUMBER_SHARE = 0.3;

/** The widest gap between the words or the spaced letters of one line. */
export const MAX_WORD_GAP = 1;
export const MAX_LETTER_GAP = 5;
/** In glyph heights. A narrower block holds one character. */
export const MAX_LETTER_WIDTH = 1.8;
export const MIN_WORD_HEIGHT_RATIO = 0.55;
export const MIN_ITEM_NUMBER_COUNT = 3;

/** Perspective and careless typesetting move a price up to this far from the row of its name. */
export const MAX_ROW_OFFSET = 1;
/** Relative to its price, so that a large heading does not reach the row below it. */
export const MAX_ROW_HEIGHT = 2;
/** The costs of a pairing are added to its row offset. */
export const DESCRIPTION_COST = 0.4;
export const UNPAIRED_COST = 1.5;
export const MAX_SIZE_GAP = 7;
/** An arrangement that at least this share of the rows has is the layout of the menu. */
export const MIN_LAYOUT_SHARE = 0.8;
export const MIN_LAYOUT_ROW_COUNT = 3;

/** The widest gap between two lines of one dish. */
export const MAX_LINE_GAP = 1.3;
/** A price that stands alone below its dish can be further from it. */
export const MAX_PRICE_GAP = 2;
/** Relative to the largest line of its paragraph. */
export const MIN_TITLE_SCALE = 0.75;

/** Relative to the median name. */
export const MIN_HEADING_SCALE = 1.2;
export const MIN_PLAIN_HEADING_SCALE = 0.95;
export const MIN_HEADING_GAP = 0.2;
export const MAX_HEADING_LENGTH = 45;

/** In glyph heights: about 55 Latin letters. */
export const MAX_NAME_WIDTH = 35;
export const MIN_SENTENCE_WORD_COUNT = 7;
/** Less confident text is probably in a script that the first pass does not know. */
export const MIN_LEGIBLE_CONFIDENCE = 0.8;
