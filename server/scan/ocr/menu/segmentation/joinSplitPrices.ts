import { findPrices } from '@core/price/findPrices';

import { MAX_SPACE_WIDTH } from './segmentationSettings';
import { getHorizontalGap } from '../boxGeometry';
import { joinCells } from '../joinCells';
import type { MenuBlock } from '../MenuEntry';

/** "120 150" is two sizes, whereas "1 200" and "120 000" are one price. */
const TWO_SIZES_PATTERN = /\d{3} [1-9]/;
const SEPARATED_NUMBER_PATTERN = /(\d+)([.,])(\d{2,3})(?!\d)/g;
const OUTER_SEPARATOR_PATTERN = /^[.,]|[.,]$/g;

/** Returns the text of both cells when `blockText` has a separator between their digits. */
function joinAtSeparator(left: MenuBlock, right: MenuBlock, blockText: string): string | undefined {
  const leftText = left.text.replace(OUTER_SEPARATOR_PATTERN, '');
  const rightText = right.text.replace(OUTER_SEPARATOR_PATTERN, '');
  const separator = Array.from(blockText.matchAll(SEPARATED_NUMBER_PATTERN)).find(
    ([, before = '', , after = '']) => leftText.endsWith(before) && rightText.startsWith(after)
  )?.[2];
  return separator && leftText + separator + rightText;
}

/** Returns the text of both cells when one price spans the space between them. */
function joinAtSpace(left: MenuBlock, right: MenuBlock): string | undefined {
  const { text, glyphHeight } = joinCells(left, right);
  const isOnePrice =
    getHorizontalGap(left, right) < MAX_SPACE_WIDTH * glyphHeight &&
    !TWO_SIZES_PATTERN.test(text) &&
    findPrices(text).some(({ start, end }) => start < left.text.length && end > left.text.length);
  return isOnePrice ? text : undefined;
}

/**
 * Joins the cells that a gap splits one price into, as in "23 PLN", "1 200" and a monospaced
 * "3.50". `blockText` is the first reading of all `cells` together.
 */
export function joinSplitPrices(cells: MenuBlock[], blockText: string): MenuBlock[] {
  const blocks: MenuBlock[] = [];
  for (const cell of cells) {
    const previous = blocks.at(-1);
    const text =
      previous && (joinAtSeparator(previous, cell, blockText) ?? joinAtSpace(previous, cell));
    if (previous && text) blocks.splice(-1, 1, { ...joinCells(previous, cell), text });
    else blocks.push(cell);
  }
  return blocks;
}
