import type { ScanKind } from '@core/api/scan';
import type { TextBlock } from '@core/price/textBlock';

import { isMenu } from './isMenu';
import { isReceipt } from './isReceipt';
import { measurePriceHeights } from './measurePriceHeights';
import { readReceiptLines } from '../receipt/lines/readReceiptLines';

export function classifyKind(blocks: TextBlock[], currencyCode?: string): ScanKind {
  const priceHeights = measurePriceHeights(blocks);
  if (isReceipt(readReceiptLines(blocks, currencyCode), priceHeights)) return 'receipt';
  return isMenu(blocks, priceHeights) ? 'menu' : 'tag';
}
