import sharp from 'sharp';

import type { BoundingBox } from '@core/api/scan';

import type { OcrPage } from '../OcrPage';
import { ANALYSIS_HEIGHT, CROP_MARGIN, CROP_RIGHT_MARGIN } from './glyphSettings';

/** The greyscale pixels of a text block and its surroundings. */
export interface LineCrop {
  data: Uint8Array;
  width: number;
  height: number;
  /** The text block, in the pixels of this crop. */
  textBox: BoundingBox;
  /** Pixels of this crop per pixel of the page. */
  scale: number;
}

export async function cropLine(
  page: Pick<OcrPage, 'cropRegion'>,
  box: BoundingBox
): Promise<LineCrop> {
  const margin = CROP_MARGIN * box.height;
  const { data, width, height } = page.cropRegion({
    x: box.x - margin,
    y: box.y - margin,
    width: box.width + margin + CROP_RIGHT_MARGIN * box.height,
    height: box.height + 2 * margin,
  });
  const { data: greyData, info } = await sharp(data, { raw: { width, height, channels: 3 } })
    .resize({ height: ANALYSIS_HEIGHT })
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });

  const scale = info.height / height;
  const scaleLength = (length: number): number => Math.round(length * scale);
  const textBox = {
    x: scaleLength(margin),
    y: scaleLength(margin),
    width: scaleLength(box.width),
    height: scaleLength(box.height),
  };
  return { data: greyData, width: info.width, height: info.height, textBox, scale };
}
