/** A price may be followed by a currency code or a tax class, but not by words. */
export const MAX_SUFFIX_LETTER_COUNT = 4;
export const MAX_TAX_CLASS_NUMBER = 27;
/** Relative to the sum of a receipt's decimal amounts. */
export const MAX_WHOLE_AMOUNT_RATIO = 1.5;

/** Points for each kind of evidence that an amount is the total. */
export const TOTAL_EVIDENCE_WEIGHTS = {
  dueKeyword: 1,
  totalKeyword: 3,
  sumKeyword: 2,
  cardPayment: 2,
  cashPayment: 3,
  sumOfPrecedingLines: 3,
  repetition: 1,
  secondRepetition: 1,
  foreignCurrency: -4,
  bareNumber: -1,
  fractionOfBill: -4,
};
export const MIN_TOTAL_SCORE = 2;
/** How many priced lines may separate a sum from the total that supersedes it. */
export const MAX_ADJUSTMENT_COUNT = 6;

/** Relative to the total. The highest VAT rate is 27% of the net amount. */
export const MAX_TAX_SHARE = 0.25;
/** In percent. Only these identify a tax whose label is illegible. */
export const COMMON_TAX_RATES = [
  5, 6, 7, 8, 9, 10, 11, 12, 13, 15, 16, 18, 19, 20, 21, 22, 23, 24, 25,
];
/** How many rows below its heading a tax table extends. */
export const MAX_TAX_TABLE_ROW_COUNT = 5;

/** How far an item's price may end from the right edge of the price column, in line heights. */
export const MAX_PRICE_COLUMN_OFFSET = 2.5;
export const MIN_NAME_LETTER_COUNT = 2;
/** A larger number before a name is the dish's number on the menu. */
export const MAX_UNMARKED_QUANTITY = 20;
/** A "total" below this share of the bill is part of a product's name. */
export const MIN_SUBTOTAL_SHARE = 0.5;
