import { applySign } from './notation/applySign';
import { attachScaleSuffix } from './notation/attachScaleSuffix';
import { findNumberTokens } from './notation/findNumberTokens';
import { hasThreeDecimals } from './notation/hasThreeDecimals';
import { isBarePrice } from './notation/isBarePrice';
import { maskNonPrices } from './notation/maskNonPrices';
import { parseNumberToken } from './notation/parseNumberToken';
import type { PrintedPrice } from './printedPrice';
import { assignSymbols } from './symbol/assignSymbols';
import { POPULAR_CURRENCY_CODES } from '../currency/popularCurrencies';
import { matchAt } from '../text/matchAt';
import { normalizeCharacters } from '../text/normalizeCharacters';

const PERCENT_OR_DEGREE_PATTERN = / ?[%٪°]/y;

/** Returns the currency whose notation applies: the hint or the most popular of `candidateCodes`. */
function selectCurrency(candidateCodes: readonly string[], currencyHint: string): string {
  const preferredCodes = [currencyHint, ...POPULAR_CURRENCY_CODES, ...candidateCodes];
  return preferredCodes.find((code) => candidateCodes.includes(code)) ?? currencyHint;
}

/**
 * Returns the prices in `line` from left to right. `currencyHint` is the source currency; it
 * decides ambiguous notations, and a printed symbol overrides it.
 */
export function findPrices(line: string, currencyHint = ''): PrintedPrice[] {
  const text = normalizeCharacters(line);
  const tokens = findNumberTokens(text).map((token) =>
    attachScaleSuffix(text, token, currencyHint)
  );
  if (tokens.length === 0) return [];

  const symbols = assignSymbols(text, tokens, currencyHint);
  const maskedText = maskNonPrices(text);
  return tokens.flatMap((token, index) => {
    const symbol = symbols[index];
    if (matchAt(PERCENT_OR_DEGREE_PATTERN, text, token.end)) return [];
    if (!symbol && !isBarePrice(maskedText, token, currencyHint)) return [];

    const currencyCodes = symbol?.currencyCodes ?? token.scaleSuffix?.currencyCodes ?? [];
    const currencyCode = selectCurrency(currencyCodes, currencyHint);
    const number = parseNumberToken(token, hasThreeDecimals(text, token.start, currencyCode));
    if (!number) return [];
    const price = {
      amount: number.value.times(token.scaleSuffix?.factor ?? 1),
      start: Math.min(token.start, symbol?.start ?? token.start),
      end: Math.max(token.end, symbol?.end ?? token.end),
      currencyCodes,
      hasFraction: number.hasFraction,
    };
    return applySign(text, price, currencyCode);
  });
}
