import type { ScanResponseItem } from '@core/api/scan';
import { readTagPrices } from '@core/price/tag/readTagPrices';
import type { TagPrice } from '@core/price/tag/tagPrice';

import type { OcrBlock, OcrPage } from '../OcrPage';
import { MAX_INSPECTED_BLOCK_COUNT } from './glyphSettings';
import { rereadSmallDigits } from './rereadSmallDigits';

type TagPage = Pick<OcrPage, 'blocks' | 'cropRegion' | 'recognizeLine'>;

const FINAL_NUMBER_PATTERN = /\d\D{0,5}$/;
const DECIMAL_PATTERN = /\d[.,]\d\d(?!\d)/;
/** Below this confidence, text is typically another script read as Latin lookalikes. */
const MIN_LABEL_CONFIDENCE = 0.85;

async function restoreSmallDigits(page: TagPage): Promise<OcrBlock[]> {
  const numberBlocks = page.blocks
    .filter(({ text }) => FINAL_NUMBER_PATTERN.test(text))
    .toSorted((first, second) => second.box.height - first.box.height)
    .slice(0, MAX_INSPECTED_BLOCK_COUNT)
    .filter(({ text }) => !DECIMAL_PATTERN.test(text));
  return Promise.all(
    page.blocks.map((block) =>
      numberBlocks.includes(block) ? rereadSmallDigits(block, page) : block
    )
  );
}

function createItem(
  { amount, box, label, labelBox }: TagPrice,
  blocks: OcrBlock[]
): ScanResponseItem {
  const isLegible = blocks.every(
    ({ text, confidence }) =>
      confidence >= MIN_LABEL_CONFIDENCE || text.length < label.length / 3 || !label.includes(text)
  );
  return {
    label: isLegible ? label : '',
    translatedLabel: null,
    amount: amount.toNumber(),
    labelBoundingBox: labelBox,
    priceBoundingBox: box,
  };
}

/** Returns the prices of a tag, the payable one first. Boxes are in page pixels. */
export async function extractTagItems(
  page: TagPage,
  currencyCode?: string
): Promise<ScanResponseItem[]> {
  const blocks = await restoreSmallDigits(page);
  return readTagPrices(blocks, currencyCode).map((price) => createItem(price, blocks));
}
