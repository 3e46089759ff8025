import { Image } from 'paddleocr';

import type { BoundingBox } from '@core/api/scan';
import { getBottom, getRight } from '@core/price/boxes';

import { getMean, getMedian } from '../statistics';
import type { LineCrop } from './cropLine';

const THRESHOLD_ITERATION_COUNT = 3;

interface LineGlyphs {
  /** The connected areas of ink, from left to right. */
  glyphs: BoundingBox[];
  backgroundLevel: number;
}

function getTextRows({ data, width, textBox }: LineCrop): number[][] {
  return Array.from({ length: textBox.height }, (_, rowIndex) => {
    const offset = (textBox.y + rowIndex) * width + textBox.x;
    return Array.from(data.subarray(offset, offset + textBox.width));
  });
}

/** The isodata method: the midpoint between the mean dark and the mean light level. */
function findThreshold(levels: number[]): number {
  let threshold = getMean(levels);
  for (let iteration = 0; iteration < THRESHOLD_ITERATION_COUNT; iteration++) {
    const darkLevels = levels.filter((level) => level < threshold);
    const lightLevels = levels.filter((level) => level >= threshold);
    threshold = (getMean(darkLevels) + getMean(lightLevels)) / 2;
  }
  return threshold;
}

/** Separates the ink of `crop` from its background, whichever of the two is darker. */
export function findGlyphs(crop: LineCrop): LineGlyphs {
  const rows = getTextRows(crop);
  const levels = rows.flat();
  const threshold = findThreshold(levels);
  const isBackgroundDark = getMedian(levels) < threshold;
  const isInk = (level: number): boolean => level < threshold !== isBackgroundDark;

  const mask = crop.data.map((level) => Number(isInk(level)));
  const glyphs = new Image(crop.width, crop.height, 1, mask)
    .contours()
    // Ink that reaches the edge of the crop is a frame or another line.
    .filter((box) => box.y > 0 && getBottom(box) < crop.height && getRight(box) < crop.width)
    .sort((first, second) => first.x - second.x);
  return { glyphs, backgroundLevel: getMedian(levels.filter((level) => !isInk(level))) };
}
