import { SUM_ROLES } from '../lineRoles';
import type { PricedLine } from '../ReceiptLine';
import { MIN_SUBTOTAL_SHARE } from '../receiptSettings';

/** Returns the labelled subtotal, or else an earlier sum that the total supersedes. */
export function findSubtotal(lines: PricedLine[], totalLine: PricedLine): number | null {
  const total = totalLine.price.amount;
  const sumLines = lines.filter(
    ({ role, price }) => SUM_ROLES.includes(role) && price.amount >= MIN_SUBTOTAL_SHARE * total
  );
  const subtotalLine =
    sumLines.find(({ role }) => role === 'subtotal') ??
    sumLines.find(
      ({ index, role, price }) =>
        index < totalLine.index && role !== 'net' && !price.isBare && price.amount !== total
    );
  return subtotalLine?.price.amount ?? null;
}
