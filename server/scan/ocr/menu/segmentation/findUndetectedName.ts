import { getRight, mergeBoxes } from '@core/price/boxes';

import { findGlyphs } from './findGlyphs';
import { findSegments } from './findSegments';
import { MIN_CELL_GAP, SEGMENT_PADDING } from './segmentationSettings';
import { findLeftNeighbor, padBox } from '../boxGeometry';
import type { MenuLine, MenuPage, MenuPrice } from '../MenuEntry';

/** The detector misses some lines of Hangul and Thai. Returns the ink left of `price` as a line. */
export function findUndetectedName(page: MenuPage, price: MenuPrice): MenuLine | undefined {
  const row = padBox(price.box, 2 * SEGMENT_PADDING * price.block.glyphHeight);
  const neighbor = findLeftNeighbor(price, page.blocks);
  const pageLeft = Math.min(...page.blocks.map((block) => block.box.x)) - row.height / 2;
  const x = neighbor ? getRight(neighbor.box) : pageLeft;
  if (row.x - x < row.height) return undefined;

  const glyphs = findGlyphs(page, { ...row, x, width: row.x - x });
  if (glyphs.glyphHeight < price.block.glyphHeight / 2) return undefined;
  const box = mergeBoxes(findSegments(glyphs, MIN_CELL_GAP));
  return { text: '', confidence: 0, box, cropBox: box, glyphHeight: glyphs.glyphHeight };
}
