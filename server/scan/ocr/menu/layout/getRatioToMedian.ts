import { medianBy } from 'es-toolkit';

import type { MenuPrice } from '../MenuEntry';

/** Returns how many times larger or smaller `price` is than the median of `prices`; at least 1. */
export function getRatioToMedian(price: MenuPrice, prices: MenuPrice[]): number {
  const ratio = price.amount.toNumber() / medianBy(prices, ({ amount }) => amount.toNumber());
  return Math.max(ratio, 1 / ratio);
}
