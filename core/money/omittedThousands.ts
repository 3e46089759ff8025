import type Big from 'big.js';

import { getMarketRate, type BaseRates } from './getMarketRate';

/** Restores a price that is printed without its thousands, such as `45` for 45,000 dong. */
export const THOUSANDS_FACTOR = 1000;

const MIN_PLAUSIBLE_PRICE = { currencyCode: 'USD', amount: 0.05 };

/** Returns whether most of `amounts` are worth too little to be prices as printed. */
export function seemsToOmitThousands(
  amounts: Big[],
  currencyCode: string,
  rates: BaseRates
): boolean {
  const rate = getMarketRate(rates, { from: currencyCode, to: MIN_PLAUSIBLE_PRICE.currencyCode });
  if (!rate) return false;

  const prices = amounts.filter((amount) => amount.gt(0));
  const smallPrices = prices.filter((price) => price.times(rate).lt(MIN_PLAUSIBLE_PRICE.amount));
  return smallPrices.length > prices.length / 2;
}
