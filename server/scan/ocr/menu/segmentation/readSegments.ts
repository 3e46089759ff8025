import { Image } from 'paddleocr';

import type { BoundingBox } from '@core/api/scan';

import { LONG_LINE_EXPANSION, MIN_LONG_LINE_ELONGATION } from './segmentationSettings';
import type { RgbImage } from '../../OcrPage';
import type { MenuBlock, MenuPage } from '../MenuEntry';

export function isLongLine({ width, height }: BoundingBox): boolean {
  return width > MIN_LONG_LINE_ELONGATION * height;
}

/** The recognizer narrows a long line for speed, which loses letters and digits of dense print. */
function widenImage({ data, width, height }: RgbImage): RgbImage {
  return new Image(width, height, 3, data).resize({
    width: Math.round(LONG_LINE_EXPANSION * width),
    height,
  });
}

export async function readSegments(
  page: MenuPage,
  segments: BoundingBox[],
  glyphHeight: number
): Promise<MenuBlock[]> {
  const blocks: MenuBlock[] = [];
  for (const box of segments) {
    const crop = page.cropRegion(box);
    const reading = await page.recognizeLine(isLongLine(box) ? widenImage(crop) : crop);
    blocks.push({ ...reading, box, glyphHeight });
  }
  return blocks;
}
