import type { PricedLine } from '../ReceiptLine';

/** Items repeat and add up by chance, and a larger amount below them tells them from a total. */
export function isExceededLater(line: PricedLine, lines: PricedLine[]): boolean {
  return lines.some(
    ({ index, price }) => index > line.index && !price.isBare && price.amount > line.price.amount
  );
}
