import { uniqBy } from 'es-toolkit';

import { isSameAmount, sumExactly } from '../arithmetic';
import { SUM_ROLES } from '../lineRoles';
import { isPriced, type PricedLine, type ReceiptLine } from '../ReceiptLine';
import { MAX_TAX_SHARE } from '../receiptSettings';
import { findTaxEntries, type TaxEntry } from './findTaxEntries';

/** Returns the sum of the taxes. A receipt may list them twice, and may print their sum too. */
export function findTax(lines: ReceiptLine[], totalLine: PricedLine): number | null {
  const total = totalLine.price.amount;
  const firstPriceIndex =
    lines.find(({ price, role }) => price && (!price.isBare || SUM_ROLES.includes(role)))?.index ??
    0;
  const entries = findTaxEntries(lines, total).filter(
    ({ line }) => line.index >= firstPriceIndex && line !== totalLine
  );
  const sums = [
    entries.filter(({ line }) => line.index < totalLine.index),
    entries.filter(({ line }) => line.index > totalLine.index),
  ]
    .filter((list) => list.length > 0)
    .map(sumTaxEntries)
    .filter((sum) => sum <= MAX_TAX_SHARE * total);
  return sums.length > 0 ? Math.max(...sums) : null;
}

function sumTaxEntries(entries: TaxEntry[]): number {
  // Equal amounts are distinct taxes only when each has a rate, as with India's CGST and SGST.
  const ratedEntries = uniqBy(
    entries.filter(({ line }) => line.text.includes('%')),
    ({ line }) => line.text
  );
  const otherEntries = uniqBy(entries, ({ amount }) => amount).filter((entry) =>
    ratedEntries.every(({ amount }) => amount !== entry.amount)
  );
  const amounts = [...ratedEntries, ...otherEntries].map(({ amount }) => amount);
  const sum = sumExactly(amounts);
  return otherEntries.find(({ amount }) => isSameAmount(2 * amount, sum))?.amount ?? sum;
}
