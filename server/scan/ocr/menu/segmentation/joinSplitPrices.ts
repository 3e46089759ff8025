import { findPrices } from '@core/price/findPrices';

import { MAX_SPACE_WIDTH } from './segmentationSettings';
import { getHorizontalGap } from '../boxGeometry';
import { joinCells } from '../joinCells';
import type { MenuBlock } from '../MenuEntry';

/** "120 150" is two sizes, whereas "1 200" and "120 000" are one price. */
const TWO_SIZES_PATTERN = /\d{3} [1-9]/;

function isOnePrice(left: MenuBlock, right: MenuBlock): boolean {
  const { text, glyphHeight } = joinCells(left, right);
  return (
    getHorizontalGap(left, right) < MAX_SPACE_WIDTH * glyphHeight &&
    !TWO_SIZES_PATTERN.test(text) &&
    findPrices(text).some(({ start, end }) => start < left.text.length && end > left.text.length)
  );
}

/** Joins the cells that a wide space splits one price into, as in "23 PLN" and "1 200". */
export function joinSplitPrices(cells: MenuBlock[]): MenuBlock[] {
  const blocks: MenuBlock[] = [];
  for (const cell of cells) {
    const previous = blocks.at(-1);
    if (previous && isOnePrice(previous, cell)) blocks.splice(-1, 1, joinCells(previous, cell));
    else blocks.push(cell);
  }
  return blocks;
}
