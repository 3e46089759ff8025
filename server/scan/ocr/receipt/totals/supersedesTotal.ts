import { takeWhile } from 'es-toolkit';

import { isSameAmount } from '../arithmetic';
import { SUM_ROLES, TOTAL_ROLES } from '../lineRoles';
import type { PricedLine } from '../ReceiptLine';
import { CASH_ROUNDING_STEPS, MAX_ADJUSTMENT_COUNT } from '../receiptSettings';

/** Returns whether the tax, tip, charges, discounts or rounding after `earlier` lead to `later`. */
export function supersedesTotal(
  later: PricedLine,
  earlier: PricedLine,
  lines: PricedLine[]
): boolean {
  const { amount } = later.price;
  if (later.index <= earlier.index || amount === earlier.price.amount) return false;
  const between = lines.filter(({ index }) => index > earlier.index && index < later.index);
  if (between.length > MAX_ADJUSTMENT_COUNT) return false;
  // After a card payment, a smaller amount is a part of the total, such as the remainder.
  const isPartOfTotal =
    amount < earlier.price.amount && [...between, later].some(({ role }) => role === 'card');
  if (TOTAL_ROLES.includes(earlier.role) && (later.role === 'unlabelled' || isPartOfTotal))
    return false;

  let sums = [earlier.price.amount];
  for (const line of takeWhile(between, ({ role }) => role !== 'cash' && role !== 'change')) {
    sums = sums.flatMap((sum) => listPossibleEffects(line).map((effect) => sum + effect));
  }
  const mayBeRounded = later.role === 'due' || later.keywordKinds.has('rounding');
  return sums.some(
    (sum) => isSameAmount(sum, amount) || (mayBeRounded && isRoundingOf(amount, sum))
  );
}

/** A tax or a sum may already be included, and a deduction may be printed without its sign. */
function listPossibleEffects({ role, price: { amount } }: PricedLine): number[] {
  if (role === 'note' || role === 'card') return [0];
  return role === 'tax' || SUM_ROLES.includes(role) ? [0, amount] : [0, amount, -amount];
}

function isRoundingOf(amount: number, sum: number): boolean {
  return CASH_ROUNDING_STEPS.some((step) => isSameAmount(Math.round(sum / step) * step, amount));
}
