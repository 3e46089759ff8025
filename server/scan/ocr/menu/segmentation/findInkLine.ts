import { sumBy } from 'es-toolkit';

import type { BoundingBox } from '@core/api/scan';
import { mergeBoxes } from '@core/price/boxes';

import { findGlyphs } from './findGlyphs';
import { findRuns, findSegments } from './findSegments';
import { MIN_CELL_GAP } from './segmentationSettings';
import type { MenuLine, MenuPage } from '../MenuEntry';

/** Returns the ink in `area` as an unread line, unless it is under half of `expectedHeight`. */
export function findInkLine(
  page: MenuPage,
  area: BoundingBox,
  expectedHeight: number
): MenuLine | undefined {
  const ink = findGlyphs(page, area);
  if (ink.glyphHeight <= expectedHeight / 2) return undefined;

  const box = mergeBoxes(findSegments(ink, MIN_CELL_GAP));
  const inkWidth = sumBy(findRuns(ink, 0), (run) => run.width);
  return { text: '', confidence: 0, box, cropBox: box, glyphHeight: ink.glyphHeight, inkWidth };
}
