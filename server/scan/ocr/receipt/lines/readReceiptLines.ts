import { groupIntoRows } from '../../layout/groupIntoRows';
import type { OcrBlock } from '../../OcrPage';
import type { ReceiptLine } from '../ReceiptLine';
import { normalizeDecimals } from './normalizeDecimals';
import { readReceiptLine } from './readReceiptLine';
import { repairAmountText } from './repairAmountText';
import { resolveContextRoles } from './resolveContextRoles';
import { splitLabelledPairs } from './splitLabelledPairs';

export function readReceiptLines(blocks: OcrBlock[], currencyCode?: string): ReceiptLine[] {
  const repairedBlocks = blocks.map((block) => ({ ...block, text: repairAmountText(block.text) }));
  const rows = groupIntoRows(repairedBlocks).flatMap(splitLabelledPairs);
  const lines = normalizeDecimals(rows).map((row, index) =>
    readReceiptLine(row, index, currencyCode)
  );
  return resolveContextRoles(lines);
}
