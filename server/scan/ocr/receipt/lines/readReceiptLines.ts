import { sumBy } from 'es-toolkit';

import type { TextBlock } from '@core/price/textBlock';

import { groupIntoRows } from '../../layout/groupIntoRows';
import { isPriced, type ReceiptLine } from '../ReceiptLine';
import { MAX_WHOLE_AMOUNT_RATIO } from '../receiptSettings';
import { findDecimalSeparator, normalizeDecimals } from './normalizeDecimals';
import { readReceiptLine } from './readReceiptLine';
import { repairAmountText } from './repairAmountText';

const CENTS_PER_UNIT = 100;

export function readReceiptLines(blocks: TextBlock[], currencyCode?: string): ReceiptLine[] {
  const rows = groupIntoRows(blocks.filter(({ text }) => text !== '')).map((row) =>
    row.map(({ text, box }) => ({ text: repairAmountText(text), box }))
  );
  const separator = findDecimalSeparator(rows);
  if (!separator) return rows.map((row, index) => readReceiptLine(row, index, currencyCode));
  return restoreDroppedSeparators(
    rows.map((row, index) =>
      readReceiptLine(normalizeDecimals(row, separator), index, currencyCode)
    )
  );
}

/** Among decimal amounts, an integer that far exceeds their sum has lost its separator. */
function restoreDroppedSeparators(lines: ReceiptLine[]): ReceiptLine[] {
  const decimalLines = lines.filter(isPriced).filter(({ price }) => !price.isBare);
  const decimalSum = sumBy(decimalLines, ({ price }) => Math.max(price.amount, 0));
  const maxWholeAmount = Math.max(MAX_WHOLE_AMOUNT_RATIO * decimalSum, CENTS_PER_UNIT - 1);
  return lines.map((line) =>
    line.price?.isBare && line.price.amount > maxWholeAmount
      ? { ...line, price: { ...line.price, amount: line.price.amount / CENTS_PER_UNIT } }
      : line
  );
}
