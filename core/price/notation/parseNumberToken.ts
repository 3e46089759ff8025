import type { NumberToken } from './findNumberTokens';
import { parseCjkNumber } from './parseCjkNumber';
import { parseDecimal, type ParsedDecimal } from '../../money/parseDecimal';

/** Without three decimals, the dot of `.450` is the end of a dot leader. */
const LEADER_PATTERN = /^[.,](?=\d{3})/;

/** Returns the value of `token`: `4.750` is 4.75 with `hasThreeDecimals`, and 4750 without. */
export function parseNumberToken(
  token: NumberToken,
  hasThreeDecimals: boolean
): ParsedDecimal | null {
  if (token.isCjk) {
    const value = parseCjkNumber(token.digits);
    return value && { value, hasFraction: false };
  }
  if (!token.fractionDigits) {
    return hasThreeDecimals
      ? parseDecimal(token.digits, '.,')
      : parseDecimal(token.digits.replace(LEADER_PATTERN, ''));
  }

  const decimal = parseDecimal(token.digits);
  if (!decimal || decimal.hasFraction) return decimal;
  return { value: decimal.value.plus(`0.${token.fractionDigits}`), hasFraction: true };
}
