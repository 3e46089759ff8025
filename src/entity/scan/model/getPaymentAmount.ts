import type Big from 'big.js';

import { sumAmounts } from '@core/money/sumAmounts';

import type { Scan, ScanItem } from './Scan';

export function getOrderedItems({ items }: Scan): ScanItem[] {
  return items.filter((item) => item.orderQuantity > 0);
}

function sumUnlessEmpty(amounts: Big[]): Big | null {
  return amounts.length > 0 ? sumAmounts(amounts) : null;
}

/**
 * Returns the one payment of `scan` in its source currency: a tag's price, a menu's order total,
 * or a receipt's total, which is the sum of its items where none is printed.
 */
export function getPaymentAmount(scan: Scan): Big | null {
  switch (scan.kind) {
    case 'tag':
      return scan.items[0]?.amount ?? null;
    case 'receipt':
      return scan.totals.total ?? sumUnlessEmpty(scan.items.map((item) => item.amount));
    case 'menu':
      return sumUnlessEmpty(
        getOrderedItems(scan).map((item) => item.amount.times(item.orderQuantity))
      );
  }
}
