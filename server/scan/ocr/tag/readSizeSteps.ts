import type { BoundingBox } from '@core/api/scan';
import { getRight } from '@core/price/boxes';
import { normalizeCharacters } from '@core/text/normalizeCharacters';

import type { RecognizedText } from '../OcrPage';
import { cropLine } from './cropLine';
import { findGlyphs } from './findGlyphs';
import { findSizeSteps } from './findSizeSteps';
import { MIN_INK_COVERAGES } from './glyphSettings';
import { isolateGlyphs } from './isolateGlyphs';
import type { TagPage } from './TagPage';

export interface SizeStepReading {
  smallText: RecognizedText;
  /** Deferred, because most small print is not cents. */
  readLargeText: () => Promise<RecognizedText>;
  /** From the start of the line to the end of the small glyphs, in page pixels. */
  width: number;
}

/** Yields each way to divide the line in `lineBox` into large glyphs and the small ones after them. */
export async function* readSizeSteps(
  lineBox: BoundingBox,
  page: TagPage
): AsyncGenerator<SizeStepReading> {
  const crop = await cropLine(page, lineBox);
  for (const minInkCoverage of MIN_INK_COVERAGES) {
    const { glyphs, backgroundLevel } = findGlyphs(crop, minInkCoverage);
    const readGlyphs = async (box: BoundingBox): Promise<RecognizedText> => {
      const line = await page.recognizeLine(await isolateGlyphs(crop, box, backgroundLevel));
      return { ...line, text: normalizeCharacters(line.text) };
    };

    for (const { largeBox, smallBox } of findSizeSteps(glyphs, crop.textBox)) {
      yield {
        smallText: await readGlyphs(smallBox),
        readLargeText: () => readGlyphs(largeBox),
        width: (getRight(smallBox) - crop.textBox.x) / crop.scale,
      };
    }
  }
}
