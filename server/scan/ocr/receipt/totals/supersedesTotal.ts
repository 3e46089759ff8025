import { takeWhile } from 'es-toolkit';

import { isSameAmount } from '../arithmetic';
import { SUM_ROLES, TOTAL_ROLES } from '../lineRoles';
import type { PricedLine } from '../ReceiptLine';
import { MAX_ADJUSTMENT_COUNT } from '../receiptSettings';

/** Returns whether the tax, tip, charges, discounts or rounding after `earlier` lead to `later`. */
export function supersedesTotal(
  later: PricedLine,
  earlier: PricedLine,
  lines: PricedLine[]
): boolean {
  const { amount } = later.price;
  if (later.index <= earlier.index || amount === earlier.price.amount) return false;
  const isPartialPayment = later.role === 'card' && amount < earlier.price.amount;
  if (TOTAL_ROLES.includes(earlier.role) && (later.role === 'unlabelled' || isPartialPayment))
    return false;
  const between = lines.filter(({ index }) => index > earlier.index && index < later.index);
  if (between.length > MAX_ADJUSTMENT_COUNT) return false;

  let sums = [earlier.price.amount];
  for (const line of takeWhile(between, ({ role }) => role !== 'cash' && role !== 'change')) {
    sums = sums.flatMap((sum) => listPossibleEffects(line).map((effect) => sum + effect));
  }
  return sums.some(
    (sum) => isSameAmount(sum, amount) || (later.role === 'due' && Math.round(sum) === amount)
  );
}

/** A tax may already be included, and a deduction may be printed without its sign. */
function listPossibleEffects({ role, price: { amount } }: PricedLine): number[] {
  if (SUM_ROLES.includes(role) || role === 'note' || role === 'card') return [0];
  return role === 'tax' ? [0, amount] : [0, amount, -amount];
}
