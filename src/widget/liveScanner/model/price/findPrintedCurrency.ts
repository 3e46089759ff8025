import type { CurrencyPair } from '@core/currency/currencyPair';

/** The usual meaning of each shared symbol: $, £, ¥, 元, ₩, kr, Rs, Dh, lei and "peso". */
const DEFAULT_CODES = ['USD', 'GBP', 'JPY', 'CNY', 'KRW', 'SEK', 'INR', 'AED', 'RON', 'MXN'];

/**
 * Returns the currency to offer when a printed symbol contradicts `pair.from`, otherwise `null`.
 * `symbolCodes` are the currencies that the symbol can mean.
 */
export function findPrintedCurrency(
  symbolCodes: readonly string[],
  pair: CurrencyPair,
  favoriteCodes: string[]
): string | null {
  if (symbolCodes.includes(pair.from)) return null;

  const foreignCodes = favoriteCodes.filter((code) => code !== pair.to);
  const rankedCodes = [...foreignCodes, ...DEFAULT_CODES, ...symbolCodes];
  return rankedCodes.find((code) => symbolCodes.includes(code)) ?? null;
}
