import type { BoundingBox } from '@core/api/scan';
import { getRight, mergeBoxes } from '@core/price/boxes';
import { formatSmallDigits } from '@core/price/notation/formatSmallDigits';
import type { TextBlock } from '@core/price/textBlock';
import { normalizeCharacters } from '@core/text/normalizeCharacters';

import type { OcrBlock, RecognizedText } from '../OcrPage';
import { cropLine, type LineCrop } from './cropLine';
import { findGlyphs } from './findGlyphs';
import { findSizeSteps } from './findSizeSteps';
import { MIN_INK_COVERAGES, MIN_INTEGER_CONFIDENCE } from './glyphSettings';
import { isolateGlyphs } from './isolateGlyphs';
import type { TagPage } from './TagPage';

const INTEGER_PATTERN = /^(.*\d)\W?$/;
const SMALL_DIGITS_PATTERN = /^\D{0,2}(\d\d0?)(?!\d|%)/;
/** Marks such as ° and " after the integer are misread small digits, not a suffix. */
const SUFFIX_PATTERN = /[\p{L}\p{Sc}/(). ]*$/u;

/** Misread cents are a small error, whereas a lost digit or a false group changes the magnitude. */
function keepsMagnitude(firstText: string, integer: string, smallDigits: string): boolean {
  const firstDigitCount = firstText.replace(/\D/g, '').length;
  return smallDigits.length === 2 && (integer + smallDigits).length >= firstDigitCount;
}

async function readSizeStep(
  crop: LineCrop,
  minInkCoverage: number,
  firstText: string,
  page: TagPage
): Promise<TextBlock | null> {
  const { glyphs, backgroundLevel } = findGlyphs(crop, minInkCoverage);
  const readGlyphs = async (box: BoundingBox): Promise<RecognizedText> => {
    const line = await page.recognizeLine(await isolateGlyphs(crop, box, backgroundLevel));
    return { ...line, text: normalizeCharacters(line.text) };
  };

  for (const { largeBox, smallBox } of findSizeSteps(glyphs, crop.textBox)) {
    const smallText = await readGlyphs(smallBox);
    const smallDigits = SMALL_DIGITS_PATTERN.exec(smallText.text)?.[1];
    if (!smallDigits) continue;
    const integer = INTEGER_PATTERN.exec((await readGlyphs(largeBox)).text)?.[1];
    const isCertain = smallText.confidence >= MIN_INTEGER_CONFIDENCE;
    if (integer && (isCertain || keepsMagnitude(firstText, integer, smallDigits))) {
      return {
        text: integer + formatSmallDigits(smallDigits),
        box: mergeBoxes([largeBox, smallBox]),
      };
    }
  }
  return null;
}

/**
 * The recognizer reads 59⁹⁰ as `5990`, `590` or `59`. Where the glyphs of `block` step down in
 * size, this reads both sizes separately and returns the cents as superscripts; otherwise `null`.
 */
export async function rereadSmallDigits(block: OcrBlock, page: TagPage): Promise<OcrBlock | null> {
  const crop = await cropLine(page, block.box);
  for (const minInkCoverage of MIN_INK_COVERAGES) {
    const price = await readSizeStep(crop, minInkCoverage, block.text, page);
    if (!price) continue;

    const suffix = SUFFIX_PATTERN.exec(block.text)?.[0] ?? '';
    const width = Math.max(block.box.width, (getRight(price.box) - crop.textBox.x) / crop.scale);
    return { ...block, text: price.text + suffix, box: { ...block.box, width } };
  }
  return null;
}
