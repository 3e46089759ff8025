import type { BoundingBox } from '@core/api/scan';
import { getCenterX, getRight, isOnLine, mergeBoxes } from '@core/price/boxes';

import {
  MAX_SMALL_GLYPH_GAP,
  MAX_SMALL_GLYPH_HEIGHT,
  MIN_INTEGER_HEIGHT,
  MIN_SMALL_GLYPH_HEIGHT,
} from './glyphSettings';

/** A point in a line where large glyphs are followed by a row of small ones. */
interface SizeStep {
  largeBox: BoundingBox;
  smallBox: BoundingBox;
}

/** There can be two rows, because a currency or a unit is often printed under the cents. */
function findSmallRows(largeGlyph: BoundingBox, glyphs: BoundingBox[]): BoundingBox[] {
  const followers = glyphs.filter(
    (glyph) =>
      getCenterX(glyph) > getRight(largeGlyph) &&
      isOnLine(glyph, largeGlyph) &&
      glyph.height >= MIN_SMALL_GLYPH_HEIGHT * largeGlyph.height
  );
  const rows: BoundingBox[] = [];
  for (const glyph of followers) {
    const gap = glyph.x - getRight(mergeBoxes([largeGlyph, ...rows]));
    if (glyph.height > MAX_SMALL_GLYPH_HEIGHT * largeGlyph.height) break;
    if (gap > MAX_SMALL_GLYPH_GAP * largeGlyph.height) break;

    const index = rows.findIndex((row) => isOnLine(glyph, row) && isOnLine(row, glyph));
    const row = rows[index];
    if (row) rows[index] = mergeBoxes([row, glyph]);
    else rows.push(glyph);
  }
  return rows.sort((first, second) => second.height - first.height);
}

/** Returns the size steps among `glyphs`, which are sorted from left to right, in `textBox`. */
export function findSizeSteps(glyphs: BoundingBox[], textBox: BoundingBox): SizeStep[] {
  const largeGlyphs = glyphs.filter(
    (glyph) => glyph.height >= MIN_INTEGER_HEIGHT * textBox.height && glyph.x < getRight(textBox)
  );
  return largeGlyphs.flatMap((glyph, index) => {
    const lineStart = { ...glyph, x: textBox.x, width: 0 };
    const largeBox = mergeBoxes([lineStart, ...largeGlyphs.slice(0, index + 1)]);
    return findSmallRows(glyph, glyphs).map((smallBox) => ({ largeBox, smallBox }));
  });
}
