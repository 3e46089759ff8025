import { median } from 'es-toolkit';

import { getRight } from '@core/price/boxes';

import { getSignedAmount } from '../arithmetic';
import { ADJUSTMENT_ROLES, SUM_ROLES } from '../lineRoles';
import type { LineRole, PricedLine } from '../ReceiptLine';
import { MAX_PRICE_COLUMN_OFFSET, MIN_SUBTOTAL_SHARE } from '../receiptSettings';
import { isUnitPriceLine } from './parseItemText';

export interface ItemCandidate {
  line: PricedLine;
  amount: number;
  /** Whether the label and the position suggest an item. The arithmetic may overrule this. */
  isLikely: boolean;
}

const NON_ITEM_ROLES: LineRole[] = ['tax', 'note', 'subtotal', 'count'];

/** Returns the lines above the total that may be items. */
export function findItemCandidates(lines: PricedLine[], totalLine?: PricedLine): ItemCandidate[] {
  const total = totalLine?.price.amount ?? 0;
  const billLines = lines.filter(
    ({ index, price }) => index < (totalLine?.index ?? Infinity) && price.amount !== 0
  );
  const columnLines = selectPriceColumn(billLines, totalLine);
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
    if (ADJUSTMENT_ROLES.includes(role)) return true;
    if (index >= summaryIndex) return role === 'unlabelled' && price.amount < 0;
    // Among the items, "bar", "card" or "tip" is part of a product's name.
    return index <= (lastItem?.index ?? -1);
  }

  return billLines
    .filter((line) => !sumLines.includes(line))
    .map((line) => ({ line, amount: getSignedAmount(line), isLikely: isLikelyItem(line) }));
}

/** Keeps the prices that are printed like the total and aligned with the others. */
function selectPriceColumn(lines: PricedLine[], totalLine?: PricedLine): PricedLine[] {
  const acceptsBare = totalLine?.price.isBare || lines.every(({ price }) => price.isBare);
  const prices = lines.filter(
    (line) => (acceptsBare || !line.price.isBare) && !isUnitPriceLine(line)
  );
  const columnRight = median(
    [...prices, ...(totalLine ? [totalLine] : [])].map(({ price }) => getRight(price.box))
  );
  return prices.filter(
    ({ price: { box } }) => columnRight - getRight(box) <= MAX_PRICE_COLUMN_OFFSET * box.height
  );
}
