import { isSameAmount } from '../arithmetic';
import type { PricedLine } from '../ReceiptLine';

/** The cash less the change is `amount`. Without legible labels, both must follow it directly. */
export function isPaidInCash(amount: number, lines: PricedLine[]): boolean {
  return lines.some(({ role, price: cash }, index) => {
    const followsAmount = lines[index - 1]?.price.amount === amount;
    if (role === 'cash' && followsAmount && cash.amount === amount) return true;

    const change = lines[index + 1];
    if (!change || !isSameAmount(cash.amount - Math.abs(change.price.amount), amount)) return false;
    return (
      role === 'cash' ||
      change.role === 'change' ||
      (followsAmount && role === 'unlabelled' && change.role === 'unlabelled')
    );
  });
}
