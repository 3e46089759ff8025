import sharp from 'sharp';

import type { BoundingBox } from '@core/api/scan';
import { getRight } from '@core/price/boxes';
import { formatSmallDigits } from '@core/price/notation/formatSmallDigits';
import { normalizeCharacters } from '@core/text/normalizeCharacters';

import type { OcrBlock, RgbImage } from '../OcrPage';
import { cropLine, type LineCrop } from './cropLine';
import { findGlyphs } from './findGlyphs';
import { findSizeSteps } from './findSizeSteps';
import { RECOGNITION_PADDING, RECOGNITION_STRETCH } from './glyphSettings';
import type { TagPage } from './TagPage';

const INTEGER_PATTERN = /^(.*\d)\W?$/;
const SMALL_DIGITS_PATTERN = /^\D{0,2}(\d\d0?)(?!\d|%)/;
/** Marks such as ° and " after the integer are misread small digits, not a suffix. */
const SUFFIX_PATTERN = /[\p{L}\p{Sc}/(). ]*$/u;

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
  const readMatch = async (box: BoundingBox, pattern: RegExp): Promise<string | undefined> => {
    const { text } = await page.recognizeLine(await isolateGlyphs(crop, box, backgroundLevel));
    return pattern.exec(normalizeCharacters(text))?.[1];
  };

  for (const { largeBox, smallBox } of findSizeSteps(glyphs, crop.textBox)) {
    const smallDigits = await readMatch(smallBox, SMALL_DIGITS_PATTERN);
    const integer = smallDigits && (await readMatch(largeBox, INTEGER_PATTERN));
    if (!smallDigits || !integer) continue;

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
