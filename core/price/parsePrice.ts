import { findPrices } from './findPrices';
import type { PrintedPrice } from './printedPrice';

/**
 * Returns the price in `text`: the number beside a currency symbol, else the one with decimals,
 * else the last one, because a quantity precedes its price.
 */
export function parsePrice(text: string, currencyHint?: string): PrintedPrice | null {
  const prices = findPrices(text, currencyHint);
  return (
    prices.find((price) => price.currencyCodes.length > 0) ??
    prices.find((price) => price.hasFraction) ??
    prices.at(-1) ??
    null
  );
}
