import type { PricedLine } from '../ReceiptLine';

export function isLargestSoFar(line: PricedLine, lines: PricedLine[]): boolean {
  return lines.every(
    ({ index, price }) => index > line.index || price.isBare || price.amount <= line.price.amount
  );
}
