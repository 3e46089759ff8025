import { maxBy } from 'es-toolkit';

import type { BoundingBox } from '@core/api/scan';
import { containsCenter, getHeightRatio } from '@core/price/boxes';

import type { OcrBlock } from '../OcrPage';
import { MIN_INTEGER_CONFIDENCE, MIN_PRICE_CONFIDENCE } from './glyphSettings';

/** Such a number is 100 times too large if it includes cents, so it needs a higher confidence. */
const LONG_INTEGER_PATTERN = /^\d{3,}$/;

export function isUncertainPrice(priceBox: BoundingBox, blocks: OcrBlock[]): boolean {
  const overlappingBlocks = blocks.filter(({ box }) => containsCenter(box, priceBox));
  const priceBlock = maxBy(overlappingBlocks, ({ box }) => getHeightRatio(box, priceBox));
  if (!priceBlock) return false;

  const isLongInteger = LONG_INTEGER_PATTERN.test(priceBlock.text);
  const minConfidence = isLongInteger ? MIN_INTEGER_CONFIDENCE : MIN_PRICE_CONFIDENCE;
  // Two detection passes can return the same line.
  return overlappingBlocks
    .filter(({ text }) => text === priceBlock.text)
    .every(({ confidence }) => confidence < minConfidence);
}
