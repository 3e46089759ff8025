import { INVISIBLE_MARK } from './patternParts';
import { matchAt } from '../../text/matchAt';
import type { PrintedPrice } from '../printedPrice';

/** A dash that touches a word, a number or another dash is a hyphen, a range or a leader. */
const LEADING_SIGN_PATTERN = new RegExp(
  `(?<=(?:^|[\\s(:=]|${INVISIBLE_MARK})([-▲△]${INVISIBLE_MARK}?))`,
  'y'
);
const SIGN_AFTER_SYMBOL_PATTERN = /^[^\d-]+-[\d.,]/;
const TRAILING_SIGN_PATTERN = /(?<=[.,]\d\d)-(?![-$£€]| ?\d)/y;
const INNER_TRAILING_SIGN_PATTERN = /[.,]\d\d-/;
/** German-speaking countries print a dash for a zero integer. Elsewhere, -.50 is a discount. */
const ZERO_DASH_PATTERN = /^\D*-,/;
const SWISS_ZERO_DASH_PATTERN = /^\D*-[.,]/;

/** Negates `price` and extends its range when `text` has a minus sign at it. */
export function applySign(text: string, price: PrintedPrice, currencyCode: string): PrintedPrice {
  const priceText = text.slice(price.start, price.end);
  const leadingSign = matchAt(LEADING_SIGN_PATTERN, text, price.start)?.[1] ?? '';
  const trailingSign = matchAt(TRAILING_SIGN_PATTERN, text, price.end)?.[0] ?? '';
  const hasInnerSign =
    SIGN_AFTER_SYMBOL_PATTERN.test(priceText) || INNER_TRAILING_SIGN_PATTERN.test(priceText);
  if (!leadingSign && !trailingSign && !hasInnerSign) return price;

  const zeroDashPattern = currencyCode === 'CHF' ? SWISS_ZERO_DASH_PATTERN : ZERO_DASH_PATTERN;
  const isNegative = price.amount.gt(0) && !zeroDashPattern.test(leadingSign + priceText);
  return {
    ...price,
    amount: isNegative ? price.amount.neg() : price.amount,
    start: price.start - leadingSign.length,
    end: price.end + trailingSign.length,
  };
}
