import { isSameAmount } from '../arithmetic';
import type { PricedLine } from '../ReceiptLine';
import { isExceededLater } from './isExceededLater';
import { isLargestSoFar } from './isLargestSoFar';

/** The cash less the change is `amount`. Without legible labels, both must follow it directly. */
export function isPaidInCash(amount: number, lines: PricedLine[]): boolean {
  return lines.some((cashLine, index) => {
    const { role, price: cash } = cashLine;
    const previousLine = lines[index - 1];
    const followsAmount = previousLine?.price.amount === amount;
    if (role === 'cash' && followsAmount && cash.amount === amount) return true;

    const change = lines[index + 1];
    if (!change || !isSameAmount(cash.amount - Math.abs(change.price.amount), amount)) return false;
    if (role === 'cash' || change.role === 'change') return true;
    // Three items can have the same difference by chance, such as two of one price and a free one.
    return (
      role === 'unlabelled' &&
      change.role === 'unlabelled' &&
      change.price.amount !== 0 &&
      followsAmount &&
      isLargestSoFar(previousLine, lines) &&
      !isExceededLater(cashLine, lines)
    );
  });
}
