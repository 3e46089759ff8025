/** A symbol or code beside a price. Each doubling of its count adds 1. */
export const PRICE_SYMBOL_WEIGHT = 8;
/** A symbol or code away from any price, as in the heading "Amount (RM)". */
export const DETACHED_SYMBOL_WEIGHT = 7;
/** A script, a tax term, a phone prefix, a domain or an address format. */
export const STRONG_WEIGHT = 4;
/** A word of a language, a location, or a symbol that has other meanings. */
export const WEAK_WEIGHT = 2;
/** A number format that many countries share. */
export const FORMAT_WEIGHT = 1;

/** Further distinct matches of one list or pattern add nothing. */
export const MAX_MATCH_COUNT = 3;
export const MIN_SCORE = STRONG_WEIGHT;
/** Scores this close are a tie, so that "Singapore noodles" alone does not decide a `$`. */
export const TIE_MARGIN = WEAK_WEIGHT;
