import type { BoundingBox } from '@core/api/scan';
import { containsCenter } from '@core/price/boxes';

import type { OcrBlock } from '../OcrPage';
import { countDigits } from './countDigits';
import { MAX_INSPECTED_BLOCK_COUNT, MISSED_INTEGER_SIZE } from './glyphSettings';
import { rereadSmallDigits } from './rereadSmallDigits';
import type { TagPage } from './TagPage';

/** Mostly digits, without a decimal fraction. 25€⁵⁰ can be read as `25e50`. */
const INTEGER_BLOCK_PATTERN = /^(?!.*\d[.,]\d\d(?!\d))\D{0,4}\d[\d.,° ]{0,9}(?:\D\d\d?)?\D{0,4}$/;
const CENTS_BLOCK_PATTERN = /^\D?\d{2,3}$/;
const NUMBER_FRAGMENT_PATTERN = /^\D?\d{1,3}\D{0,3}$/;

/** The detector can miss a single large digit and return only the cents beside it. */
function includeMissedInteger({ x, y, width, height }: BoundingBox): BoundingBox {
  const size = MISSED_INTEGER_SIZE * height;
  return { x: x - size, y, width: width + size, height: size };
}

async function rereadBlock(block: OcrBlock, page: TagPage): Promise<OcrBlock | null> {
  const price = await rereadSmallDigits(block, page);
  if (price || !CENTS_BLOCK_PATTERN.test(block.text)) return price;

  const widePrice = await rereadSmallDigits(
    { ...block, box: includeMissedInteger(block.box) },
    page
  );
  // Without an added digit, the tall glyph is a digit of `block` that touches other print.
  return widePrice && countDigits(widePrice.text) > countDigits(block.text) ? widePrice : null;
}

/** Returns the blocks of `page`, with each large number and its small cents as one block. */
export async function restoreSmallDigits(page: TagPage): Promise<OcrBlock[]> {
  const integerBlocks = page.blocks
    .filter(({ text }) => INTEGER_BLOCK_PATTERN.test(text))
    .toSorted((first, second) => second.box.height - first.box.height)
    .slice(0, MAX_INSPECTED_BLOCK_COUNT);

  let blocks = page.blocks;
  for (const block of integerBlocks) {
    const price = blocks.includes(block) && (await rereadBlock(block, page));
    if (!price) continue;
    const isReplaced = (other: OcrBlock): boolean =>
      other === block ||
      (NUMBER_FRAGMENT_PATTERN.test(other.text) && containsCenter(price.box, other.box));
    blocks = [price, ...blocks.filter((other) => !isReplaced(other))];
  }
  return blocks;
}
