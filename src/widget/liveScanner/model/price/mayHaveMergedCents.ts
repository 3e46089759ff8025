import { getCurrency } from '@core/currency/catalog';
import { getMarketRate, type BaseRates } from '@core/money/getMarketRate';

import type { LivePrice } from './readLivePrice';

export const CENTS_PER_UNIT = 100;

/** At least three digits that end as shelf prices do: 1⁹⁹, 2⁴⁵, 59⁹⁰. */
const SHELF_PRICE_PATTERN = /^\d+(?:\d[589]|[59]0)$/;
const MIN_SHELF_PRICE = { currencyCode: 'USD', amount: 0.3 };

/** Returns whether `price` could be small raised cents that were read as part of the integer. */
export function mayHaveMergedCents(
  { amount, hasSeparator }: LivePrice,
  currencyCode: string,
  rates: BaseRates
): boolean {
  const rate = getMarketRate(rates, { from: currencyCode, to: MIN_SHELF_PRICE.currencyCode });
  return (
    rate !== null &&
    !hasSeparator &&
    getCurrency(currencyCode).decimals === 2 &&
    SHELF_PRICE_PATTERN.test(amount.toFixed()) &&
    amount.div(CENTS_PER_UNIT).times(rate).gte(MIN_SHELF_PRICE.amount)
  );
}
