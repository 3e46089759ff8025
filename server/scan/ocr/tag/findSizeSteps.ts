import type { BoundingBox } from '@core/api/scan';
import { containsCenter, getCenterX, getRight, isOnLine, mergeBoxes } from '@core/price/boxes';

import {
  MAX_INTEGER_HEIGHT,
  MAX_SMALL_GLYPH_GAP,
  MAX_SMALL_GLYPH_HEIGHT,
  MAX_SMALL_ROW_HEIGHT,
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
      glyph.x > getCenterX(largeGlyph) &&
      getCenterX(glyph) > getRight(largeGlyph) &&
      isOnLine(glyph, largeGlyph) &&
      glyph.height >= MIN_SMALL_GLYPH_HEIGHT * largeGlyph.height
  );
  const rows: BoundingBox[] = [];
  for (const glyph of followers) {
    if (glyph.height > MAX_SMALL_GLYPH_HEIGHT * largeGlyph.height) break;
    const row = rows.find((box) => isOnLine(glyph, box) && isOnLine(box, glyph));
    const previousBox = row ?? largeGlyph;
    if (glyph.x - getRight(previousBox) > MAX_SMALL_GLYPH_GAP * previousBox.height) continue;

    if (row) rows[rows.indexOf(row)] = mergeBoxes([row, glyph]);
    else rows.push(glyph);
  }
  return rows.sort((first, second) => second.height - first.height);
}

/** Returns the size steps among `glyphs`, which are sorted from left to right, in `textBox`. */
export function findSizeSteps(glyphs: BoundingBox[], textBox: BoundingBox): SizeStep[] {
  const largeGlyphs = glyphs.filter(
    (glyph) =>
      glyph.height >= MIN_INTEGER_HEIGHT * textBox.height &&
      glyph.height <= MAX_INTEGER_HEIGHT * textBox.height &&
      containsCenter(textBox, glyph)
  );
  return largeGlyphs.flatMap((glyph) => {
    // The box starts at the text box, so that it includes a small leading currency sign.
    const lineStart = { ...glyph, x: textBox.x, width: 0 };
    const integerGlyphs = largeGlyphs.filter((other) => getRight(other) <= getRight(glyph));
    const largeBox = mergeBoxes([lineStart, ...integerGlyphs]);
    return findSmallRows(glyph, glyphs)
      .filter(({ height }) => height <= MAX_SMALL_ROW_HEIGHT * textBox.height)
      .map((smallBox) => ({ largeBox, smallBox }));
  });
}
