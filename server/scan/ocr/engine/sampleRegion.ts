import type { RgbImage } from '../OcrPage';
import { type Region, rotatePoint, type Size } from './geometry';

const CHANNEL_COUNT = 3;

/**
 * Crops, rotates and resizes in one bilinear pass. A page has a hundred regions, and a sharp
 * pipeline or paddleocr's bicubic crop costs several times as much for each.
 */
export function sampleRegion(image: RgbImage, region: Region, outputSize: Size): RgbImage {
  const width = Math.max(1, Math.round(outputSize.width));
  const height = Math.max(1, Math.round(outputSize.height));
  const columnStep = rotatePoint({ x: region.width / width, y: 0 }, region.angle);
  const rowStep = rotatePoint({ x: 0, y: region.height / height }, region.angle);
  const data = new Uint8Array(width * height * CHANNEL_COUNT);
  for (let row = 0; row < height; row++) {
    const rowOffset = row + 0.5 - height / 2;
    for (let column = 0; column < width; column++) {
      const columnOffset = column + 0.5 - width / 2;
      const x = region.center.x + columnOffset * columnStep.x + rowOffset * rowStep.x;
      const y = region.center.y + columnOffset * columnStep.y + rowOffset * rowStep.y;
      writePixel(image, x - 0.5, y - 0.5, data, (row * width + column) * CHANNEL_COUNT);
    }
  }
  return { data, width, height };
}

function writePixel(
  { data, width, height }: RgbImage,
  x: number,
  y: number,
  output: Uint8Array,
  outputIndex: number
): void {
  const clampedX = Math.min(Math.max(x, 0), width - 1);
  const clampedY = Math.min(Math.max(y, 0), height - 1);
  const left = Math.floor(clampedX);
  const top = Math.floor(clampedY);
  for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
    const upperIndex = (top * width + left) * CHANNEL_COUNT + channel;
    const lowerIndex = upperIndex + width * CHANNEL_COUNT;
    const upper = interpolateLevel(
      data[upperIndex],
      data[upperIndex + CHANNEL_COUNT],
      clampedX - left
    );
    const lower = interpolateLevel(
      data[lowerIndex],
      data[lowerIndex + CHANNEL_COUNT],
      clampedX - left
    );
    output[outputIndex + channel] = interpolateLevel(upper, lower, clampedY - top) + 0.5;
  }
}

/** A value past the last row or column is `undefined` and has the weight 0. */
function interpolateLevel(start = 0, end = 0, fraction: number): number {
  return start + (end - start) * fraction;
}
