import { sumExactly } from '../arithmetic';
import { SUM_ROLES } from '../lineRoles';
import type { PricedLine } from '../ReceiptLine';

/** A paid tip stands between a sum and the total. Above is a dish, and below is a suggestion. */
export function findTip(lines: PricedLine[], totalLine: PricedLine): number | null {
  const billLines = lines.filter(({ index }) => index < totalLine.index);
  // Without a sum the index is -1, which selects the line directly above the total.
  const tips = billLines
    .slice(billLines.findIndex(({ role }) => SUM_ROLES.includes(role)))
    .filter(({ role, price }) => role === 'tip' && price.amount < totalLine.price.amount);
  return tips.length > 0 ? sumExactly(tips.map(({ price }) => price.amount)) : null;
}
