import { containsCenter } from '@core/price/boxes';

import { findGlyphs } from './findGlyphs';
import { readCells } from './readCells';
import { restoreCents } from './restoreCents';
import type { OcrBlock } from '../../OcrPage';
import type { MenuBlock, MenuPage } from '../MenuEntry';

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
