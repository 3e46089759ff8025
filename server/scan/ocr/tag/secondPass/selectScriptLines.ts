import { sumBy } from 'es-toolkit';

import { getBoxDistance } from '@core/price/boxes';
import { findPrices } from '@core/price/findPrices';
import { readTagPrices } from '@core/price/tag/readTagPrices';

import {
  MIN_CHARACTER_DENSITY,
  MIN_FIRST_PASS_CONFIDENCE,
  MIN_ILLEGIBLE_SHARE,
  MIN_LINE_ELONGATION,
  SCRIPT_LINE_COUNT,
} from './rereadSettings';
import type { OcrBlock } from '../../OcrPage';

/** The first pass reads some letters of other scripts as one or two digits. */
const MAX_STRAY_NUMBER_LENGTH = 2;

function getArea({ box }: OcrBlock): number {
  return box.width * box.height;
}

function isLineOfWords({ text, box }: OcrBlock): boolean {
  return (
    box.width >= MIN_LINE_ELONGATION * box.height &&
    findPrices(text).every(({ start, end }) => end - start <= MAX_STRAY_NUMBER_LENGTH)
  );
}

function isIllegible({ text, confidence, box }: OcrBlock): boolean {
  const hasOmittedCharacters = text.length * box.height < MIN_CHARACTER_DENSITY * box.width;
  return confidence < MIN_FIRST_PASS_CONFIDENCE || hasOmittedCharacters;
}

/**
 * Returns the largest lines near the price that may be in a script which the first pass lacks.
 * Trying a script loads its model, so a mostly legible page has none unless `isScriptKnown`.
 */
export function selectScriptLines(blocks: OcrBlock[], isScriptKnown: boolean): OcrBlock[] {
  const [price] = readTagPrices(blocks);
  if (!price) return [];

  const lines = blocks.filter(isLineOfWords);
  const candidates = isScriptKnown ? lines : lines.filter(isIllegible);
  if (sumBy(candidates, getArea) < MIN_ILLEGIBLE_SHARE * sumBy(lines, getArea)) return [];

  // Packages around a tag have larger print than its own, in typefaces that are harder to read.
  const scoreLine = (line: OcrBlock): number =>
    getArea(line) / (price.box.height + getBoxDistance(line.box, price.box));
  return candidates
    .toSorted((first, second) => scoreLine(second) - scoreLine(first))
    .slice(0, SCRIPT_LINE_COUNT);
}
