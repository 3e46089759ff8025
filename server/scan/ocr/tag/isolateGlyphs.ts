import sharp from 'sharp';

import type { BoundingBox } from '@core/api/scan';

import type { RgbImage } from '../OcrPage';
import type { LineCrop } from './cropLine';
import { RECOGNITION_PADDING, RECOGNITION_STRETCH } from './glyphSettings';

/** Returns the part `box` of a crop on a blank background, as input for the recognizer. */
export async function isolateGlyphs(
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
