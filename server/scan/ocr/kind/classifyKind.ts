import type { ScanKind } from '@core/api/scan';

import type { OcrBlock } from '../OcrPage';
import { isMenu } from './isMenu';
import { isReceipt } from './isReceipt';
import { measurePriceHeights } from './measurePriceHeights';
import { readReceiptLines } from '../receipt/lines/readReceiptLines';

export function classifyKind(blocks: OcrBlock[], currencyCode?: string): ScanKind {
  const priceHeights = measurePriceHeights(blocks);
  if (isReceipt(readReceiptLines(blocks, currencyCode), priceHeights)) return 'receipt';
  return isMenu(blocks, priceHeights) ? 'menu' : 'tag';
}
