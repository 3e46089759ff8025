import type { BoundingBox } from '@core/api/scan';

import type { OcrBlock } from '../OcrPage';
import type { KeywordKind } from './keywords/KeywordSet';

export type LineRole = Exclude<KeywordKind, 'included' | 'column' | 'document'> | 'unlabelled';

export interface LinePrice {
  amount: number;
  box: BoundingBox;
  currencyCodes: readonly string[];
  hasFraction: boolean;
  /** Printed without decimals, grouping or a symbol, so it may be a count or an identifier. */
  isBare: boolean;
}

/** One printed row. */
export interface ReceiptLine {
  index: number;
  text: string;
  /** The blocks before the price. */
  labelBlocks: OcrBlock[];
  keywordKinds: Set<KeywordKind>;
  role: LineRole;
  /** Every amount in the row, from left to right. */
  amounts: number[];
  /** The amount that ends the row. */
  price?: LinePrice;
}

export interface PricedLine extends ReceiptLine {
  price: LinePrice;
}

export function isPriced(line: ReceiptLine): line is PricedLine {
  return line.price !== undefined;
}

export function replaceAmount(line: PricedLine, amount: number): PricedLine {
  return { ...line, price: { ...line.price, amount } };
}
