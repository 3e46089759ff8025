import type Big from 'big.js';

import { sumAmounts } from '../money/sumAmounts';

type ReceiptTotals = Record<'subtotal' | 'tax' | 'tip' | 'total', Big | null>;

export interface ReceiptCheck {
  /** The printed total minus the sum of the lines; zero when the receipt adds up. */
  difference: Big;
  /** True when the item prices already contain the tax. */
  isTaxIncluded: boolean;
}

/** Compares the total with the items, or else the subtotal. Returns `null` when a side is missing. */
export function checkReceiptTotal(
  itemAmounts: Big[],
  { subtotal, tax, tip, total }: ReceiptTotals
): ReceiptCheck | null {
  const itemSum = itemAmounts.length > 0 ? sumAmounts(itemAmounts) : subtotal;
  if (!itemSum || !total) return null;

  const withTaxIncluded = total.minus(sumAmounts([itemSum, tip]));
  const withTaxAdded = withTaxIncluded.minus(tax ?? 0);
  // Printed totals that add the tax outweigh a near match of the lines, but not an exact one.
  const totalsAddTax = sumAmounts([subtotal, tax, tip]).eq(total);
  const isTaxIncluded =
    withTaxIncluded.abs().lt(withTaxAdded.abs()) && (withTaxIncluded.eq(0) || !totalsAddTax);
  return { difference: isTaxIncluded ? withTaxIncluded : withTaxAdded, isTaxIncluded };
}
