import type { NumberToken } from './findNumberTokens';
import { matchAt } from '../../text/matchAt';
import { isWordLetter } from '../../text/wordLetter';

const COLON_DECIMAL_CURRENCY_CODES = ['SEK', 'NOK', 'DKK'];
const TIME_PATTERN = /^(?:(?:[01]?\d|2[0-3]):[0-5]\d|24:00)$/;
/** Article numbers, barcodes, and dates that run into their time. */
const IDENTIFIER_PATTERN = /^0\d+$|\d{8}|[.,]\d{5}|\d{5}:/;
const SECONDS_START_PATTERN = /(?<=\d\d:)\d\d(?![.,]?\d)/y;
const INTEGER_PATTERN = /^\d+$/;

/**
 * Returns whether `token`, which has no currency symbol, can be a price.
 * `maskedText` is its line after `maskNonPrices`.
 */
export function isBarePrice(maskedText: string, token: NumberToken, currencyHint = ''): boolean {
  const tokenText = maskedText.slice(token.start, token.end);
  if (!tokenText.startsWith(token.digits) || !/\d/.test(tokenText)) return false;
  if (TIME_PATTERN.test(tokenText)) return COLON_DECIMAL_CURRENCY_CODES.includes(currencyHint);
  if (IDENTIFIER_PATTERN.test(tokenText)) return false;
  if (matchAt(SECONDS_START_PATTERN, maskedText, token.start)) return false;

  // OCR drops spaces, so "Total12.50" has a price, whereas "B12" and "7up" do not.
  const touchesWord = [token.start - 1, token.end].some((index) =>
    isWordLetter(maskedText.charAt(index))
  );
  return !(touchesWord && INTEGER_PATTERN.test(tokenText));
}
