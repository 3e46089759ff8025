/** A price may be followed by a currency code or a tax class, but not by words. */
export const MAX_SUFFIX_LETTER_COUNT = 4;
export const MAX_TAX_RATE = 27;
/** In line heights. */
export const MAX_CHARACTER_WIDTH = 0.7;
export const GLYPH_HEIGHT = 0.75;
/** In line heights. How far curled paper moves the right edge of a receipt against the left. */
export const CURL_OFFSETS = [-1, 1];

/** Below this confidence, text is typically another script read as Latin lookalikes. */
export const MIN_LEGIBLE_CONFIDENCE = 0.8;
/** With this share of illegible labels, the second pass looks for the receipt's script. */
export const MIN_ILLEGIBLE_SHARE = 0.3;
export const SCRIPT_SAMPLE_COUNT = 10;
export const MIN_LABEL_CONFIDENCE = 0.6;

/** Points for each kind of evidence that an amount is the total. */
export const TOTAL_EVIDENCE_WEIGHTS = {
  dueKeyword: 1,
  totalKeyword: 3,
  sumKeyword: 2,
  cardPayment: 2.5,
  cashPayment: 3,
  sumOfPrecedingLines: 3,
  repetition: 1,
  secondRepetition: 1,
  foreignCurrency: -4,
  tenderedCash: -6,
  intermediateSum: -4,
  bareNumber: -1,
  countBelowItem: -3,
  largestSoFar: 0.5,
  exceededWithoutKeyword: -3,
  fractionOfSum: -5,
  fractionOfItem: -5,
  multipleOfBill: -5,
};
export const MIN_TOTAL_SCORE = 2;
/** A total reaches this score when both its keyword and the arithmetic support it. */
export const CONFIRMED_TOTAL_SCORE = 8;
/** A total this many times the sum of all other amounts has gained a digit or lost a separator. */
export const MAX_TOTAL_RATIO = 5;
/** How many priced lines may separate a sum from the total that supersedes it. */
export const MAX_ADJUSTMENT_COUNT = 6;
/** The smallest coins to which a total is rounded. */
export const CASH_ROUNDING_STEPS = [0.05, 0.1, 0.5, 1];

/** Relative to the total. The highest VAT rate is 27% of the net amount. */
export const MAX_TAX_SHARE = 0.25;
/** In percent. Only these identify a tax whose label is illegible. */
export const COMMON_TAX_RATES = [
  5, 6, 7, 8, 9, 10, 11, 12, 13, 15, 16, 18, 19, 20, 21, 22, 23, 24, 25,
];
export const MAX_TAX_ABBREVIATION_LENGTH = 4;
/** How many rows below its heading a tax table extends. */
export const MAX_TAX_TABLE_ROW_COUNT = 5;

/** How far an item's price may end from the right edge of the price column, in line heights. */
export const MAX_PRICE_COLUMN_OFFSET = 2.5;
export const MIN_NAME_LETTER_COUNT = 2;
/** With this many zero-padded numbers before its names, a receipt has a column of codes. */
export const MIN_PADDED_CODE_COUNT = 3;
/** A larger number before a name is the dish's number on the menu. */
export const MAX_UNMARKED_QUANTITY = 20;
/** A "total" below this share of the bill is part of a product's name. */
export const MIN_SUBTOTAL_SHARE = 0.5;
/** A bare integer below this share of the total is a count. */
export const MIN_BARE_ITEM_SHARE = 0.005;
