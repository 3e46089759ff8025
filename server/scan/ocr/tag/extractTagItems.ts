import type { BoundingBox, ScanResponseItem } from '@core/api/scan';
import { containsCenter } from '@core/price/boxes';
import { readTagPrices } from '@core/price/tag/readTagPrices';

import type { OcrBlock } from '../OcrPage';
import { getMean } from '../statistics';
import { MIN_INTEGER_CONFIDENCE, MIN_LABEL_CONFIDENCE } from './glyphSettings';
import { restoreSmallDigits } from './restoreSmallDigits';
import type { TagPage } from './TagPage';

const LONG_INTEGER_PATTERN = /^\d{3,}$/;
/** No recognizer reads Cyrillic, so the names on these tags come back as Latin lookalikes. */
const CYRILLIC_CURRENCY_CODES = ['BYN', 'KGS', 'KZT', 'MKD', 'MNT', 'RUB', 'UAH'];

/** Such a number probably includes cents that were not separated, and is 100 times too large. */
function isUncertainInteger(priceBox: BoundingBox, blocks: OcrBlock[]): boolean {
  return blocks.some(
    ({ text, confidence, box }) =>
      containsCenter(box, priceBox) &&
      LONG_INTEGER_PATTERN.test(text) &&
      confidence < MIN_INTEGER_CONFIDENCE
  );
}

function isLegible(labelBox: BoundingBox, blocks: OcrBlock[]): boolean {
  const labelBlocks = blocks.filter(({ text, box }) => text && containsCenter(labelBox, box));
  return getMean(labelBlocks.map(({ confidence }) => confidence)) >= MIN_LABEL_CONFIDENCE;
}

/** Returns the prices of a tag, the payable one first. Boxes are in page pixels. */
export async function extractTagItems(
  page: TagPage,
  currencyCode?: string
): Promise<ScanResponseItem[]> {
  const blocks = await restoreSmallDigits(page);
  const prices = readTagPrices(blocks, currencyCode);
  if (prices[0] && isUncertainInteger(prices[0].box, blocks)) return [];

  const isCyrillic = CYRILLIC_CURRENCY_CODES.includes(currencyCode ?? '');
  return prices.map(({ amount, box, label, labelBox }) => ({
    label: !isCyrillic && labelBox && isLegible(labelBox, blocks) ? label : '',
    translatedLabel: null,
    amount: amount.toNumber(),
    labelBoundingBox: labelBox,
    priceBoundingBox: box,
  }));
}
