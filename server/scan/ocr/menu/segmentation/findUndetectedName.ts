import { getRight } from '@core/price/boxes';

import { findInkLine } from './findInkLine';
import { SEGMENT_PADDING } from './segmentationSettings';
import { findLeftNeighbor, padBox } from '../boxGeometry';
import type { MenuLine, MenuPage, MenuPrice } from '../MenuEntry';

/** Returns the ink left of `price` as a line. */
export function findUndetectedName(page: MenuPage, price: MenuPrice): MenuLine | undefined {
  const row = padBox(price.box, 2 * SEGMENT_PADDING * price.block.glyphHeight);
  const neighbor = findLeftNeighbor(price, page.blocks);
  const pageLeft = Math.min(...page.blocks.map((block) => block.box.x)) - row.height / 2;
  const x = neighbor ? getRight(neighbor.box) : pageLeft;
  if (row.x - x < row.height) return undefined;

  return findInkLine(page, { ...row, x, width: row.x - x }, price.block.glyphHeight);
}
