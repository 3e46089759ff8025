import { groupIntoRows } from '../../layout/groupIntoRows';
import type { OcrBlock } from '../../OcrPage';
import type { ReceiptLine } from '../ReceiptLine';
import { normalizeDecimals } from './normalizeDecimals';
import { readReceiptLine } from './readReceiptLine';
import { repairAmountText } from './repairAmountText';

export function readReceiptLines(blocks: OcrBlock[], currencyCode?: string): ReceiptLine[] {
  const repairedBlocks = blocks.map((block) => ({ ...block, text: repairAmountText(block.text) }));
  return normalizeDecimals(groupIntoRows(repairedBlocks)).map((row, index) =>
    readReceiptLine(row, index, currencyCode)
  );
}
