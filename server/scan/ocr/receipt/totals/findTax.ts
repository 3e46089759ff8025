import { partition, uniqBy } from 'es-toolkit';

import { joinBlocks } from '@core/price/joinBlocks';

import { isSameAmount, sumExactly } from '../arithmetic';
import type { PricedLine, ReceiptLine } from '../ReceiptLine';
import { MAX_TAX_SHARE } from '../receiptSettings';
import { findTaxEntries, type TaxEntry } from './findTaxEntries';

/** Returns the sum of the taxes. A receipt may list them both above and below its total. */
export function findTax(lines: ReceiptLine[], totalLine: PricedLine): number | null {
  const total = totalLine.price.amount;
  const entries = findTaxEntries(lines, totalLine);
  const readings = partition(entries, ({ line }) => line.index < totalLine.index)
    .filter((list) => list.length > 0)
    .map((list) => listPossibleSums(list).filter((sum) => sum <= MAX_TAX_SHARE * total));

  const printedAmounts = lines.flatMap(({ amounts }) => amounts);
  const confirmedSum = readings
    .flat()
    .find(
      (sum) => sum > 0 && printedAmounts.some((netAmount) => isSameAmount(netAmount + sum, total))
    );
  const likeliestSums = readings.flatMap((sums) => sums.slice(0, 1));
  return confirmedSum ?? (likeliestSums.length > 0 ? Math.max(...likeliestSums) : null);
}

/** The likeliest first: a last line without a rate usually sums the lines that have one. */
function listPossibleSums(entries: TaxEntry[]): number[] {
  const [rated, unrated] = partition(
    uniqBy(entries.toReversed(), ({ line }) => joinBlocks(line.labelBlocks).text),
    ({ line }) => line.text.includes('%')
  );
  // Equal amounts are distinct taxes when each has a rate, as with India's CGST and SGST.
  const distinctEntries = [
    ...rated,
    ...uniqBy(unrated, ({ amount }) => amount).filter((entry) =>
      rated.every(({ amount }) => amount !== entry.amount)
    ),
  ];
  const sum = sumExactly(distinctEntries.map(({ amount }) => amount));
  const printedSum = unrated.find(
    ({ amount }) =>
      isSameAmount(2 * amount, sum) ||
      (rated.length > 0 && entries.every((entry) => entry.amount <= amount))
  );
  return [printedSum?.amount ?? sum, sum, sumExactly(entries.map(({ amount }) => amount))];
}
