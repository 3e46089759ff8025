/** Only the tallest numbers of a tag are inspected; each costs up to three recognitions. */
export const MAX_INSPECTED_BLOCK_COUNT = 4;

/** Multiples of the block's height. The detector's box often ends before the small digits. */
export const CROP_MARGIN = 0.15;
export const CROP_RIGHT_MARGIN = 1;
/** Every crop is scaled to this many rows before its glyphs are measured. */
export const ANALYSIS_HEIGHT = 128;

/** The integer's digits fill at least this share of the block's height. */
export const MIN_INTEGER_HEIGHT = 0.45;

/** Multiples of the height of the integer's last digit. */
export const MIN_SMALL_GLYPH_HEIGHT = 0.22;
export const MAX_SMALL_GLYPH_HEIGHT = 0.86;
export const MAX_SMALL_GLYPH_GAP = 0.6;

/** The blank border around glyphs that are read again, as a multiple of their height. */
export const RECOGNITION_PADDING = 0.2;
