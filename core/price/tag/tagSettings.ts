// Lengths are multiples of the height of the price, so the scale of the photo has no effect.

/** Blocks on one line form a phrase when they are this close and this similar in height. */
export const MAX_WORD_GAP = 0.6;
export const MIN_WORD_HEIGHT_RATIO = 0.6;

export const MIN_CENTS_HEIGHT = 0.2;
export const MAX_SMALL_GROUP_HEIGHT = 0.8;
export const MAX_CENTS_GAP = 0.6;
export const MAX_SYMBOL_DISTANCE = 0.8;
export const MAX_CAPTION_DISTANCE = 1.5;
/** Text further from a price belongs to another tag. */
export const MAX_TAG_DISTANCE = 5;

/** Captions other than units precede their price, so one below a price counts as further away. */
export const TRAILING_CAPTION_PENALTY = 2;

/** A number below this share of the height of another one, and this near it, is small print. */
export const MAX_SMALL_PRINT_HEIGHT_RATIO = 0.6;
export const MAX_SMALL_PRINT_DISTANCE = 3;

/** A price's prominence is its height times these weights. */
export const BARE_INTEGER_WEIGHT = 0.7;
export const SECONDARY_ROLE_WEIGHT = 0.55;

/** The price for everyone is at most this many times a member's or a tax-exclusive price. */
export const MAX_UNCONDITIONAL_PRICE_RATIO = 2.5;
/** A number that differs from the first price by more than this factor is no related price. */
export const MAX_OTHER_PRICE_RATIO = 100;
export const MAX_BARE_INTEGER_RATIO = 10;
/** The largest sacks and drums in shops hold fewer than this many kilograms or litres. */
export const MAX_UNIT_COUNT = 26;

export const MIN_NAME_LETTER_COUNT = 3;
/** More letters or a greater height than these make a line no more likely to be the name. */
export const TYPICAL_NAME_LETTER_COUNT = 10;
export const TYPICAL_NAME_HEIGHT = 0.6;
export const MIN_NAME_LINE_HEIGHT_RATIO = 0.85;
