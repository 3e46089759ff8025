import { isSameAmount } from '../arithmetic';
import type { PricedLine } from '../ReceiptLine';

/** The cash less the change is `amount`. Without legible labels, both must follow it directly. */
export function isPaidInCash(amount: number, lines: PricedLine[]): boolean {
  return lines.some(({ role, price: cash }, index) => {
    const followsAmount = lines[index - 1]?.price.amount === amount;
    if (role === 'cash' && followsAmount && cash.amount === amount) return true;

    const change = lines[index + 1];
    if (!change || !isSameAmount(cash.amount - Math.abs(change.price.amount), amount)) return false;
    if (role === 'cash' || change.role === 'change') return true;
    // Two items of one price and a free one would pass for an exact payment.
    const isUnlabelled = role === 'unlabelled' && change.role === 'unlabelled';
    return isUnlabelled && followsAmount && change.price.amount !== 0;
  });
}
