/** Points for each kind of evidence that a page is a receipt. */
export const RECEIPT_EVIDENCE_WEIGHTS = {
  totalKeyword: 1,
  plausibleTotal: 2,
  subtotalAndTotal: 2,
  itemSum: 1,
  paidTotal: 2,
  taxLine: 1,
  paymentLine: 1,
  zeroAmount: 1,
  documentKeyword: 1,
  date: 0.5,
  timestamp: 2.5,
  serialNumbers: 1,
  dominantPrice: -2,
  priceList: -1,
};
export const MIN_RECEIPT_SCORE = 3;
/** A receipt prints its total at most twice as tall as its other text. */
export const MIN_DOMINANT_HEIGHT_RATIO = 2.5;
/** The cash and the change may exceed a total. A far larger number is not an amount. */
export const MAX_LARGER_AMOUNT_COUNT = 2;
export const MAX_LARGER_AMOUNT_RATIO = 50;
/** Unit prices and a tax table repeat the amounts of a receipt's items. */
export const MAX_ITEM_SUM_RATIO = 2.5;
export const MIN_SERIAL_NUMBER_COUNT = 2;

/** A tag's price is at least this many times as tall as its other text. */
export const MIN_PROMINENT_HEIGHT_RATIO = 1.5;
/** Prices of at least this share of the tallest one's height are its peers. */
export const MIN_PEER_HEIGHT_RATIO = 0.6;
/** A tag has a few large prices, such as a member price, and a few small numbers. */
export const MAX_TAG_PEER_COUNT = 3;
export const MAX_TAG_PRICE_COUNT = 9;
/** Even a short menu has two prices that differ by at most this factor. */
export const MAX_DISH_PRICE_RATIO = 4;
