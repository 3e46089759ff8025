// Lengths are in glyph heights.

/** A smaller mark is punctuation, an accent or a dot of a leader. */
export const MAX_DOT_SIZE = 0.3;
/** A longer flat mark is a rule or a blurred leader, not a glyph such as 一 or ー. */
export const MAX_DASH_WIDTH = 1.3;
/** A wider gap separates two cells of a row, such as a name and its price. */
export const MIN_CELL_GAP = 0.85;
/** The same within a run of digits, which has no word spaces. The gap in "11" reaches 0.55. */
export const MIN_NUMBER_GAP = 0.65;
/** A space inside a price in a monospaced font, between the padded boxes of its two sides. */
export const MAX_SPACE_WIDTH = 0.9;
export const MAX_SMALL_DIGIT_HEIGHT = 0.75;
export const MAX_LINE_HEIGHT = 4;
export const SEGMENT_PADDING = 0.2;

/** A crop with less difference between its dark and light grey levels is blank. */
export const MIN_INK_CONTRAST = 25;
/** A block that is this many times taller than wide is a column. */
export const MIN_COLUMN_ELONGATION = 1.5;
/** A less confident number is read again from a crop that fits its ink. */
export const MIN_FINAL_CONFIDENCE = 0.95;
/** A block that is this many times wider than tall is a long line. */
export const MIN_LONG_LINE_ELONGATION = 7;
export const LONG_LINE_EXPANSION = 1.4;
/** A less confident long line has lost letters, and possibly a price at its end. */
export const MIN_LONG_LINE_CONFIDENCE = 0.88;
/** On a page of rows, a block that is this many times taller than wide holds several rows. */
export const MIN_STACK_ELONGATION = 2.5;
