import { median } from 'es-toolkit';

import { findPrices } from '@core/price/findPrices';
import type { TextBlock } from '@core/price/textBlock';

/** Raised cents are often read as a degree or a percent sign, which `findPrices` rejects. */
const MISREAD_CENTS_PATTERN = /^\d+[°%]$/;

/** Returns the height of each block with a price, relative to the median block's. */
export function measurePriceHeights(blocks: TextBlock[]): number[] {
  const medianHeight = median(blocks.map(({ box }) => box.height));
  return blocks
    .filter(({ text }) => MISREAD_CENTS_PATTERN.test(text) || findPrices(text).length > 0)
    .map(({ box }) => box.height / medianHeight);
}
