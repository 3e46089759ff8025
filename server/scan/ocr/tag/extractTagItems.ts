import { maxBy, meanBy } from 'es-toolkit';

import type { BoundingBox, ScanResponseItem } from '@core/api/scan';
import { containsCenter } from '@core/price/boxes';
import { readTagPrices } from '@core/price/tag/readTagPrices';
import type { TagPrice } from '@core/price/tag/tagPrice';

import type { OcrBlock } from '../OcrPage';
import {
  MIN_INTEGER_CONFIDENCE,
  MIN_LABEL_CONFIDENCE,
  MIN_PRICE_CONFIDENCE,
} from './glyphSettings';

const LONG_INTEGER_PATTERN = /^\d{3,}$/;
/** No recognizer reads Cyrillic, so the names on these tags come back as Latin lookalikes. */
const CYRILLIC_CURRENCY_CODES = ['BYN', 'KGS', 'KZT', 'MKD', 'MNT', 'RUB', 'UAH'];

/** Detection passes can overlap, so this returns the most confident block at `priceBox`. */
function findPriceBlock(priceBox: BoundingBox, blocks: OcrBlock[]): OcrBlock | undefined {
  const priceBlocks = blocks.filter(({ box }) => containsCenter(box, priceBox));
  return maxBy(priceBlocks, ({ confidence }) => confidence);
}

/** An uncertain long integer probably includes cents, and is then 100 times too large. */
function isUncertain({ box }: TagPrice, blocks: OcrBlock[]): boolean {
  const block = findPriceBlock(box, blocks);
  if (!block) return false;
  const isLongInteger = LONG_INTEGER_PATTERN.test(block.text);
  return block.confidence < (isLongInteger ? MIN_INTEGER_CONFIDENCE : MIN_PRICE_CONFIDENCE);
}

function isLegible(labelBox: BoundingBox, blocks: OcrBlock[]): boolean {
  const labelBlocks = blocks.filter(({ text, box }) => text && containsCenter(labelBox, box));
  return meanBy(labelBlocks, ({ confidence }) => confidence) >= MIN_LABEL_CONFIDENCE;
}

/** Returns the prices of a tag, the payable one first. Boxes are in page pixels. */
export function extractTagItems(blocks: OcrBlock[], currencyCode?: string): ScanResponseItem[] {
  const prices = readTagPrices(blocks, currencyCode);
  const certainPrices = prices.filter((price) => !isUncertain(price, blocks));
  // A unit or former price must not lead because the payable one is illegible.
  if (certainPrices[0] !== prices[0]) return [];

  const isCyrillic = CYRILLIC_CURRENCY_CODES.includes(currencyCode ?? '');
  return certainPrices.map(({ amount, box, label, labelBox }) => ({
    label: !isCyrillic && labelBox && isLegible(labelBox, blocks) ? label : '',
    translatedLabel: null,
    amount: amount.toNumber(),
    labelBoundingBox: labelBox,
    priceBoundingBox: box,
  }));
}
