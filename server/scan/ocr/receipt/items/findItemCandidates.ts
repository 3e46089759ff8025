import { difference } from 'es-toolkit';

import { getSignedAmount } from '../arithmetic';
import { ADJUSTMENT_ROLES, SUM_ROLES } from '../lineRoles';
import { isPriced, type LineRole, type PricedLine, type ReceiptLine } from '../ReceiptLine';
import { MIN_SUBTOTAL_SHARE } from '../receiptSettings';
import { selectPriceColumn } from './selectPriceColumn';

export interface ItemCandidate {
  line: PricedLine;
  amount: number;
  /** Whether the label and the position suggest an item. The arithmetic may overrule this. */
  isLikely: boolean;
}

const NON_ITEM_ROLES: LineRole[] = ['tax', 'note', 'subtotal', 'count'];

/** Returns the lines above the total that may be items. */
export function findItemCandidates(lines: ReceiptLine[], totalLine?: PricedLine): ItemCandidate[] {
  const total = totalLine?.price.amount ?? 0;
  const linesAboveTotal = lines.slice(0, totalLine?.index);
  const billLines = linesAboveTotal.filter(isPriced).filter(({ price }) => price.amount !== 0);
  const columnLines = selectPriceColumn(linesAboveTotal, totalLine);
  const sumLines = billLines
    .filter(
      ({ role, price }) => SUM_ROLES.includes(role) && price.amount >= MIN_SUBTOTAL_SHARE * total
    )
    .filter(({ index }) => index >= (columnLines[0]?.index ?? 0));
  const summaryIndex = sumLines[0]?.index ?? Infinity;
  const lastItem = columnLines.findLast(
    ({ index, role }) => index < summaryIndex && role === 'unlabelled'
  );

  function isLikelyItem(line: PricedLine): boolean {
    const { index, role, price } = line;
    if (!columnLines.includes(line) || NON_ITEM_ROLES.includes(role)) return false;
    if (ADJUSTMENT_ROLES.includes(role)) return price.amount !== total;
    if (index >= summaryIndex) return role === 'unlabelled' && price.amount < 0;
    // Among the items, "bar", "card" or "tip" is part of a product's name.
    return index <= (lastItem?.index ?? -1);
  }

  return difference(billLines, sumLines).map((line) => ({
    line,
    amount: getSignedAmount(line),
    isLikely: isLikelyItem(line),
  }));
}
