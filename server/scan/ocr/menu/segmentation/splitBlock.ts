import { containsCenter, mergeBoxes } from '@core/price/boxes';

import { findGlyphs, type Glyphs } from './findGlyphs';
import { findSegments } from './findSegments';
import { joinSplitPrices } from './joinSplitPrices';
import { readSegments } from './readSegments';
import { restoreCents } from './restoreCents';
import { MAX_REREAD_LENGTH, MIN_CELL_GAP, MIN_FINAL_CONFIDENCE } from './segmentationSettings';
import type { OcrBlock } from '../../OcrPage';
import type { MenuBlock, MenuPage } from '../MenuEntry';

/** A leader can hide the only digit of a price, which leaves its symbol. */
const PRICE_CHARACTER_PATTERN = /[\d\p{Sc}元]/u;

/** The recognizer mixes the dots of a leader into digits ("1.2" for "12"), so they are read again. */
async function readCells(page: MenuPage, block: OcrBlock, ink: Glyphs): Promise<MenuBlock[]> {
  const segments = findSegments(ink, MIN_CELL_GAP);
  const fittedBlock = { ...block, box: mergeBoxes(segments), glyphHeight: ink.glyphHeight };
  const hasPrice = PRICE_CHARACTER_PATTERN.test(block.text);
  const isUncertain =
    block.confidence < MIN_FINAL_CONFIDENCE && block.text.length <= MAX_REREAD_LENGTH;
  if (!hasPrice || (segments.length === 1 && !isUncertain)) return [fittedBlock];

  const cells = await readSegments(page, segments, ink.glyphHeight);
  if (cells.length > 1) return joinSplitPrices(cells);
  return cells.map((cell) => (cell.confidence > block.confidence ? cell : fittedBlock));
}

/** Fits `block` to its ink and splits it into cells at leaders and wide gaps. */
export async function splitBlock(page: MenuPage, block: OcrBlock): Promise<MenuBlock[]> {
  const ink = findGlyphs(page, block.box);
  if (ink.glyphs.length === 0) {
    return block.text ? [{ ...block, glyphHeight: block.box.height / 2 }] : [];
  }
  const cells: MenuBlock[] = [];
  for (const cell of await readCells(page, block, ink)) {
    const glyphs = ink.glyphs.filter((glyph) => containsCenter(cell.box, glyph));
    cells.push({ ...cell, text: await restoreCents(page, cell, glyphs) });
  }
  return cells;
}
