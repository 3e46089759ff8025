import sharp from 'sharp';

import type { BoundingBox } from '@core/api/scan';
import { getRight } from '@core/price/boxes';
import { formatSmallDigits } from '@core/price/notation/formatSmallDigits';

import type { OcrBlock, RecognizedText, RgbImage } from '../OcrPage';
import { cropLine, type LineCrop } from './cropLine';
import { findGlyphs } from './findGlyphs';
import { findSizeSteps } from './findSizeSteps';
import { MIN_INTEGER_CONFIDENCE, RECOGNITION_PADDING, RECOGNITION_STRETCH } from './glyphSettings';
import type { TagPage } from './TagPage';

const INTEGER_PATTERN = /^(.*\d)\W?$/;
const SMALL_DIGITS_PATTERN = /^\D{0,2}(\d\d0?)(?!\d|%)/;
/** Marks such as ° and " after the integer are misread small digits, not a suffix. */
const SUFFIX_PATTERN = /[\p{L}\p{Sc}/(). ]*$/u;

/** Misread cents are a small error, whereas three digits multiply the integer by 1,000. */
function getMinConfidence(smallDigits: string): number {
  return smallDigits.length === 2 ? 0 : MIN_INTEGER_CONFIDENCE;
}

async function isolateGlyphs(
  { data, width, height }: LineCrop,
  box: BoundingBox,
  backgroundLevel: number
): Promise<RgbImage> {
  const padding = Math.round(RECOGNITION_PADDING * box.height);
  const background = { r: backgroundLevel, g: backgroundLevel, b: backgroundLevel };
  const { data: rgbData, info } = await sharp(data, { raw: { width, height, channels: 1 } })
    .extract({ left: box.x, top: box.y, width: box.width, height: box.height })
    .resize(Math.round(RECOGNITION_STRETCH * box.width), box.height, { fit: 'fill' })
    .extend({ top: padding, bottom: padding, left: padding, right: padding, background })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data: rgbData, width: info.width, height: info.height };
}

/**
 * The recognizer reads 59⁹⁰ as `5990`, `590` or `59`. Where the glyphs of `block` step down in
 * size, this reads both sizes separately and returns the cents as superscripts; otherwise `null`.
 */
export async function rereadSmallDigits(block: OcrBlock, page: TagPage): Promise<OcrBlock | null> {
  const crop = await cropLine(page, block.box);
  const { glyphs, backgroundLevel } = findGlyphs(crop);
  const readGlyphs = async (box: BoundingBox): Promise<RecognizedText> =>
    page.recognizeLine(await isolateGlyphs(crop, box, backgroundLevel));

  for (const { largeBox, smallBox } of findSizeSteps(glyphs, crop.textBox)) {
    const smallText = await readGlyphs(smallBox);
    const smallDigits = SMALL_DIGITS_PATTERN.exec(smallText.text)?.[1];
    if (!smallDigits || smallText.confidence < getMinConfidence(smallDigits)) continue;
    const integer = INTEGER_PATTERN.exec((await readGlyphs(largeBox)).text)?.[1];
    if (!integer) continue;

    const suffix = SUFFIX_PATTERN.exec(block.text)?.[0] ?? '';
    const width = Math.max(block.box.width, (getRight(smallBox) - crop.textBox.x) / crop.scale);
    return {
      ...block,
      text: integer + formatSmallDigits(smallDigits) + suffix,
      box: { ...block.box, width },
    };
  }
  return null;
}
