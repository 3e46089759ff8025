import { meanBy } from 'es-toolkit';

import type { BoundingBox, ScanResponseItem } from '@core/api/scan';
import { containsCenter } from '@core/price/boxes';
import { readTagPrices } from '@core/price/tag/readTagPrices';

import type { OcrBlock } from '../OcrPage';
import { MIN_LABEL_CONFIDENCE } from './glyphSettings';
import { isUncertainPrice } from './isUncertainPrice';

/** No recognizer reads Cyrillic, so the names on these tags come back as Latin lookalikes. */
const CYRILLIC_CURRENCY_CODES = ['BYN', 'KGS', 'KZT', 'MKD', 'MNT', 'RUB', 'UAH'];

function isLegible(labelBox: BoundingBox, blocks: OcrBlock[]): boolean {
  const labelBlocks = blocks.filter(({ text, box }) => text && containsCenter(labelBox, box));
  return meanBy(labelBlocks, ({ confidence }) => confidence) >= MIN_LABEL_CONFIDENCE;
}

/** Returns the prices of a tag, the payable one first. Boxes are in page pixels. */
export function extractTagItems(blocks: OcrBlock[], currencyCode?: string): ScanResponseItem[] {
  const prices = readTagPrices(blocks, currencyCode);
  const certainPrices = prices.filter(({ box }) => !isUncertainPrice(box, blocks));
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
