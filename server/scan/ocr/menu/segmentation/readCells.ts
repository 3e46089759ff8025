import { mergeBoxes } from '@core/price/boxes';

import type { Glyphs } from './findGlyphs';
import { findSegments } from './findSegments';
import { joinSplitPrices } from './joinSplitPrices';
import { isLongLine, readSegments } from './readSegments';
import {
  MIN_CELL_GAP,
  MIN_FINAL_CONFIDENCE,
  MIN_LONG_LINE_CONFIDENCE,
  MIN_NUMBER_GAP,
} from './segmentationSettings';
import type { OcrBlock, RecognizedText } from '../../OcrPage';
import type { MenuBlock, MenuPage } from '../MenuEntry';

/** A leader can hide the only digit of a price, which leaves its symbol. */
const PRICE_CHARACTER_PATTERN = /[\d\p{Sc}元]/u;
/** The recognizer drops the space between the prices of two sizes. */
const DIGIT_RUN_PATTERN = /^\d{4,6}$/;
const LATIN_WORD_PATTERN = /[a-z]{4}/i;
const DECIMAL_MARK_PATTERN = /\d[.,]\d\d(?!\d)/;

/** The recognizer mixes the dots of a leader into digits: "1.2" for "12". */
function needsRereading({ text, confidence, box }: OcrBlock, segmentCount: number): boolean {
  if (PRICE_CHARACTER_PATTERN.test(text)) {
    return segmentCount > 1 || confidence < MIN_FINAL_CONFIDENCE;
  }
  return isLongLine(box) && confidence < MIN_LONG_LINE_CONFIDENCE && LATIN_WORD_PATTERN.test(text);
}

/** Confidence is a mean over characters, so omitting a faint decimal mark raises it. */
function isBetterReading(second: RecognizedText, first: RecognizedText): boolean {
  const omitsDecimalMark =
    DECIMAL_MARK_PATTERN.test(first.text) && !DECIMAL_MARK_PATTERN.test(second.text);
  return second.confidence > first.confidence && !omitsDecimalMark;
}

/** Returns the cells of `block`, each read again from a crop that fits its `ink` where needed. */
export async function readCells(
  page: MenuPage,
  block: OcrBlock,
  ink: Glyphs
): Promise<MenuBlock[]> {
  const minGap = DIGIT_RUN_PATTERN.test(block.text) ? MIN_NUMBER_GAP : MIN_CELL_GAP;
  const segments = findSegments(ink, minGap);
  const fittedBlock = { ...block, box: mergeBoxes(segments), glyphHeight: ink.glyphHeight };
  if (!needsRereading(block, segments.length)) return [fittedBlock];

  const cells = await readSegments(page, segments, ink.glyphHeight);
  if (cells.length > 1) return joinSplitPrices(cells, block.text);
  return cells.map((cell) => (isBetterReading(cell, block) ? cell : fittedBlock));
}
