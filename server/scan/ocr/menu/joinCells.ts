import { joinBlocks } from '@core/price/joinBlocks';

import type { MenuBlock } from './MenuEntry';

/** The result has the confidence and the glyph height of the wider cell. */
export function joinCells(left: MenuBlock, right: MenuBlock): MenuBlock {
  const widerCell = left.box.width >= right.box.width ? left : right;
  return { ...widerCell, ...joinBlocks([left, right]) };
}
