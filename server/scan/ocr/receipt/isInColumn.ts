import { getRight } from '@core/price/boxes';

import type { PricedLine } from './ReceiptLine';
import { MAX_PRICE_COLUMN_OFFSET } from './receiptSettings';

/** Returns whether the line's price reaches the column whose right edge is at `columnRight`. */
export function isInColumn({ price: { box } }: PricedLine, columnRight: number): boolean {
  return columnRight - getRight(box) <= MAX_PRICE_COLUMN_OFFSET * box.height;
}
