import { findPrices } from '@core/price/findPrices';

import {
  MIN_CHARACTER_DENSITY,
  MIN_FIRST_PASS_CONFIDENCE,
  MIN_ILLEGIBLE_SHARE,
  MIN_LINE_ELONGATION,
  SCRIPT_LINE_COUNT,
} from './rereadSettings';
import type { OcrBlock } from '../../OcrPage';
import { getSum } from '../../statistics';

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
 * Returns the largest lines without a price that may be in a script which the first pass lacks.
 * Trying a script loads its model, so a mostly legible page has none unless `isScriptKnown`.
 */
export function selectScriptLines(blocks: OcrBlock[], isScriptKnown: boolean): OcrBlock[] {
  const lines = blocks.filter(isLineOfWords);
  const candidates = isScriptKnown ? lines : lines.filter(isIllegible);
  if (getSum(candidates.map(getArea)) < MIN_ILLEGIBLE_SHARE * getSum(lines.map(getArea))) return [];
  return candidates
    .toSorted((first, second) => getArea(second) - getArea(first))
    .slice(0, SCRIPT_LINE_COUNT);
}
