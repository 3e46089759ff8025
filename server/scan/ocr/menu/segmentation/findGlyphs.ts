import { partition, sortBy } from 'es-toolkit';
import { Image } from 'paddleocr';

import type { BoundingBox } from '@core/api/scan';

import { findInk } from './findInk';
import { MAX_DASH_WIDTH, MAX_DOT_SIZE, MIN_INK_CONTRAST } from './segmentationSettings';
import type { OcrPage } from '../../OcrPage';

/** Parentheses and slashes are taller than letters, so the tallest marks are left out. */
const GLYPH_HEIGHT_QUANTILE = 0.85;

export interface Glyphs {
  /** From left to right, in page space. */
  glyphs: BoundingBox[];
  /** Accents, punctuation and leaders. */
  dots: BoundingBox[];
  glyphHeight: number;
}

/** A mark that enters from the top or bottom edge and ends before the middle is another line's. */
function isOfAdjacentLine({ y, height }: BoundingBox, cropHeight: number): boolean {
  const bottom = y + height;
  return (y === 0 && bottom < cropHeight / 2) || (bottom === cropHeight && y > cropHeight / 2);
}

/** Finds the connected marks of the line of text in `box`. */
export function findGlyphs(page: Pick<OcrPage, 'cropRegion'>, box: BoundingBox): Glyphs {
  const image = page.cropRegion(box);
  const { levels, threshold, darkLevel, lightLevel } = findInk(image);
  if (lightLevel - darkLevel < MIN_INK_CONTRAST) return { glyphs: [], dots: [], glyphHeight: 0 };

  const mask = levels.map((level) => Number(level <= threshold));
  const marks = new Image(image.width, image.height, 1, mask)
    .contours()
    .filter((mark) => !isOfAdjacentLine(mark, image.height))
    .map(({ x, y, width, height }) => ({ x: box.x + x, y: box.y + y, width, height }));

  const heights = marks.map((mark) => mark.height).sort((first, second) => first - second);
  const tallHeights = heights.filter((height) => height > MAX_DOT_SIZE * (heights.at(-1) ?? 0));
  const glyphHeight = tallHeights[Math.floor(GLYPH_HEIGHT_QUANTILE * tallHeights.length)] ?? 0;
  const isGlyph = ({ width, height }: BoundingBox): boolean =>
    height > MAX_DOT_SIZE * glyphHeight ||
    (width > 2 * MAX_DOT_SIZE * glyphHeight && width < MAX_DASH_WIDTH * glyphHeight);
  const [glyphs, dots] = partition(sortBy(marks, ['x']), isGlyph);
  return { glyphs, dots, glyphHeight };
}
