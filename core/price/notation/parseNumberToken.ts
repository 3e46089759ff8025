import type { NumberToken } from './findNumberTokens';
import { parseCjkNumber } from './parseCjkNumber';
import { CURRENCIES } from '../../currency/catalog';
import { parseDecimal, type ParsedDecimal } from '../../money/parseDecimal';

const THREE_DECIMAL_CODES = new Set(
  CURRENCIES.filter(({ decimals }) => decimals === 3).map(({ code }) => code)
);

/** Returns the value of `token`: `4.750` is 4.75 when `currencyCode` has three decimals. */
export function parseNumberToken(token: NumberToken, currencyCode = ''): ParsedDecimal | null {
  if (token.isCjk) {
    const value = parseCjkNumber(token.digits);
    return value && { value, hasFraction: false };
  }
  if (!token.fractionDigits) {
    return parseDecimal(token.digits, THREE_DECIMAL_CODES.has(currencyCode) ? '.,' : '');
  }

  const decimal = parseDecimal(token.digits);
  if (!decimal || decimal.hasFraction) return decimal;
  return { value: decimal.value.plus(`0.${token.fractionDigits}`), hasFraction: true };
}
