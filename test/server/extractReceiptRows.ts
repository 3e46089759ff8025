import { createPrintedRows } from './createPrintedRows';
import { extractReceipt } from '../../server/scan/ocr/receipt/extractReceipt';
import { readAlignedLines } from '../../server/scan/ocr/receipt/lines/readAlignedLines';

/** `;` separates the rows of `receipt`. Each item is returned as `[label, amount]`. */
export function extractReceiptRows(receipt: string, currencyCode?: string) {
  const lines = readAlignedLines(createPrintedRows(receipt.split(';')), currencyCode);
  const { items, totals } = extractReceipt(lines, currencyCode);
  return { ...totals, items: items.map(({ label, amount }) => [label, amount]) };
}
