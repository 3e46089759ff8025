import Big from 'big.js';

import type { CurrencyPair } from '../currency/currencyPair';

/** Units of each currency per one unit of a common base. */
export type BaseRates = Readonly<Record<string, number>>;

/** Returns the units of `to` per one `from`, or `null` when `rates` lacks either currency. */
export function getMarketRate(rates: BaseRates, { from, to }: CurrencyPair): Big | null {
  if (from === to) return new Big(1);
  const fromRate = rates[from];
  const toRate = rates[to];
  if (fromRate === undefined || toRate === undefined) return null;
  return new Big(toRate).div(fromRate);
}
