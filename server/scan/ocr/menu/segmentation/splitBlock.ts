import { mergeBoxes } from '@core/price/boxes';
import { findPrices } from '@core/price/findPrices';

import { findGlyphs, type Glyphs } from './findGlyphs';
import { findSegments } from './findSegments';
import { readSegments } from './readSegments';
import {
  MAX_REREAD_LENGTH,
  MAX_SMALL_DIGIT_HEIGHT,
  MAX_SPACE_WIDTH,
  MIN_CELL_GAP,
  MIN_FINAL_CONFIDENCE,
} from './segmentationSettings';
import type { OcrBlock } from '../../OcrPage';
import { rereadSmallDigits } from '../../tag/rereadSmallDigits';
import { getHorizontalGap } from '../boxGeometry';
import { joinCells } from '../joinCells';
import type { MenuBlock, MenuPage } from '../MenuEntry';

/** "120 150" is two sizes, whereas "1 200" and "120 000" are one price. */
const TWO_SIZES_PATTERN = /\d{3} [1-9]/;

/** The recognizer reads 12⁵⁰ as "1250". */
const CENTS_IN_INTEGER_PATTERN = /^\D?\d{3,5}$/;

function endsInSmallGlyphs({ glyphs, glyphHeight }: Glyphs): boolean {
  return (glyphs.at(-2)?.height ?? glyphHeight) < MAX_SMALL_DIGIT_HEIGHT * glyphHeight;
}

function isOnePrice(left: MenuBlock, right: MenuBlock): boolean {
  const { text, glyphHeight } = joinCells(left, right);
  return (
    getHorizontalGap(left, right) < MAX_SPACE_WIDTH * glyphHeight &&
    !TWO_SIZES_PATTERN.test(text) &&
    findPrices(text).some(({ start, end }) => start < left.text.length && end > left.text.length)
  );
}

function joinSplitPrices(cells: MenuBlock[]): MenuBlock[] {
  const blocks: MenuBlock[] = [];
  for (const cell of cells) {
    const previous = blocks.at(-1);
    if (previous && isOnePrice(previous, cell))
      blocks[blocks.length - 1] = joinCells(previous, cell);
    else blocks.push(cell);
  }
  return blocks;
}

/**
 * Fits `block` to its ink and splits it at leaders and wide gaps. The recognizer mixes the dots of
 * a leader into the digits ("12" becomes "1.2"), so the cells of a block with digits are read again.
 */
export async function splitBlock(page: MenuPage, block: OcrBlock): Promise<MenuBlock[]> {
  const glyphs = findGlyphs(page, block.box);
  const segments = findSegments(glyphs, MIN_CELL_GAP);
  if (segments.length === 0)
    return block.text ? [{ ...block, glyphHeight: block.box.height / 2 }] : [];

  const fittedBlock = { ...block, box: mergeBoxes(segments), glyphHeight: glyphs.glyphHeight };
  if (CENTS_IN_INTEGER_PATTERN.test(block.text) && endsInSmallGlyphs(glyphs)) {
    const price = await rereadSmallDigits(block, page);
    if (price) return [{ ...fittedBlock, text: price.text }];
  }

  const isUncertain =
    block.confidence < MIN_FINAL_CONFIDENCE && block.text.length <= MAX_REREAD_LENGTH;
  if (!/\d/.test(block.text) || (segments.length === 1 && !isUncertain)) return [fittedBlock];

  const cells = await readSegments(page, segments, glyphs.glyphHeight);
  if (cells.length > 1) return joinSplitPrices(cells);
  return cells.map((cell) => (cell.confidence > block.confidence ? cell : fittedBlock));
}
