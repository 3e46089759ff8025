import { findGlyphs } from './findGlyphs';
import { findSegments } from './findSegments';
import { readSegments } from './readSegments';
import { rotateBox, rotatePage, unrotateBox } from './rotatePage';
import { MIN_FINAL_CONFIDENCE } from './segmentationSettings';
import type { OcrBlock } from '../../OcrPage';
import type { MenuBlock, MenuPage } from '../MenuEntry';

/** Splits a column of short prices, which the detector takes for one vertical line, into rows. */
export async function splitStack(page: MenuPage, { box }: OcrBlock): Promise<MenuBlock[]> {
  const glyphs = findGlyphs(rotatePage(page), rotateBox(box));
  const rows = findSegments(glyphs, 0).map((row) => ({
    ...unrotateBox(row),
    x: box.x,
    width: box.width,
  }));
  const cells = await readSegments(page, rows, glyphs.glyphHeight);
  return cells.filter((cell) => cell.confidence >= MIN_FINAL_CONFIDENCE);
}
