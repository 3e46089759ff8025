import sharp from 'sharp';

import { LINE_MARGIN, MAX_LINE_SIZE } from './recognitionSettings';
import type { RgbImage } from '../../OcrPage';
import { findInk, WHITE_LEVEL } from '../segmentation/findInk';

/** Returns `crop`, multiplied by `scale`, as a PNG of black text on white. */
export function renderLine(crop: RgbImage, scale: number): Promise<Buffer> {
  const { levels, darkLevel, lightLevel } = findInk(crop);
  const gain = WHITE_LEVEL / Math.max(lightLevel - darkLevel, 1);
  const margins = { top: LINE_MARGIN, bottom: LINE_MARGIN, left: LINE_MARGIN, right: LINE_MARGIN };
  return sharp(levels, { raw: { width: crop.width, height: crop.height, channels: 1 } })
    .resize(Math.min(Math.ceil(crop.width * scale), MAX_LINE_SIZE), MAX_LINE_SIZE, {
      fit: 'inside',
    })
    .extend({ ...margins, background: 'white' })
    .linear(gain, -gain * darkLevel)
    .toColourspace('b-w')
    .png({ compressionLevel: 0 })
    .toBuffer();
}
