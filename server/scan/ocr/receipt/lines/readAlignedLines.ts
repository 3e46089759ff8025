import { maxBy, medianBy } from 'es-toolkit';

import { getCenterX, mergeBoxes } from '@core/price/boxes';

import type { OcrBlock } from '../../OcrPage';
import { isPriced, type ReceiptLine } from '../ReceiptLine';
import { CONFIRMED_TOTAL_SCORE, CURL_OFFSETS } from '../receiptSettings';
import { readReceiptLines } from './readReceiptLines';
import { scoreTotal } from '../totals/scoreTotal';

/**
 * On curled paper, each amount may be level with the label above or below its own. A sheared page
 * is preferred when it gives more keywords an amount and also has a more convincing total.
 */
export function readAlignedLines(blocks: OcrBlock[], currencyCode?: string): ReceiptLine[] {
  function scoreBestTotal(lines: ReceiptLine[]): number {
    const pricedLines = lines.filter(isPriced);
    return Math.max(
      ...pricedLines.map(({ price }) => scoreTotal(price.amount, pricedLines, currencyCode))
    );
  }

  const levelLines = readReceiptLines(blocks, currencyCode);
  if (scoreBestTotal(levelLines) >= CONFIRMED_TOTAL_SCORE) return levelLines;
  const alternatives = CURL_OFFSETS.map((offset) =>
    readReceiptLines(shearBlocks(blocks, offset), currencyCode)
  ).filter((lines) => countLabelledAmounts(lines) > countLabelledAmounts(levelLines));
  return maxBy([levelLines, ...alternatives], scoreBestTotal);
}

function shearBlocks(blocks: OcrBlock[], offset: number): OcrBlock[] {
  const boxes = blocks.map(({ box }) => box);
  const slope = (offset * medianBy(boxes, ({ height }) => height)) / mergeBoxes(boxes).width;
  return blocks.map((block) => ({
    ...block,
    box: { ...block.box, y: block.box.y + slope * getCenterX(block.box) },
  }));
}

function countLabelledAmounts(lines: ReceiptLine[]): number {
  return lines.filter(({ role, price }) => role !== 'unlabelled' && price).length;
}
