import type { BoundingBox } from '@core/api/scan';
import type { TextRange } from '@core/price/printedPrice';

import type { MenuBlock } from '../MenuEntry';

const WIDE_CHARACTER_PATTERN = /[\u2e80-\uffef]/g;
const NARROW_CHARACTER_PATTERN = /[., ]/g;
/** The advance of a digit, in glyph heights. */
const MAX_CELL_WIDTH = 0.8;

function countCells(text: string): number {
  const narrowCount = text.match(NARROW_CHARACTER_PATTERN)?.length ?? 0;
  return text.replace(WIDE_CHARACTER_PATTERN, '  ').length - narrowCount / 2;
}

/**
 * Estimates the box of a part of the text of `block`. It measures from the right, where the price
 * is, because the first pass omits the characters of a name in a script that it does not know.
 */
export function sliceBox(
  { text, box, glyphHeight }: MenuBlock,
  { start, end }: TextRange
): BoundingBox {
  const omittedWidth = box.width - countCells(text) * MAX_CELL_WIDTH * glyphHeight;
  const cellWidth =
    omittedWidth > 2 * glyphHeight ? MAX_CELL_WIDTH * glyphHeight : box.width / countCells(text);
  return {
    ...box,
    x: box.x + box.width - countCells(text.slice(start)) * cellWidth,
    width: countCells(text.slice(start, end)) * cellWidth,
  };
}
