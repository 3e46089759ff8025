import { restoreCents } from '../arithmetic';
import { isPriced, type LinePrice, type ReceiptLine, replaceAmount } from '../ReceiptLine';

/** Beside a total with decimals, a larger integer is an amount only if it lost its separator. */
export function restoreDroppedSeparators(lines: ReceiptLine[], total: LinePrice): ReceiptLine[] {
  return lines.map((line) =>
    total.hasFraction &&
    isPriced(line) &&
    !line.price.hasFraction &&
    line.price.amount > total.amount
      ? replaceAmount(line, restoreCents(line.price.amount))
      : line
  );
}
