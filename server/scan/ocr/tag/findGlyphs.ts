import { median } from 'es-toolkit';
import { Image } from 'paddleocr';

import type { BoundingBox } from '@core/api/scan';
import { getBottom, getRight } from '@core/price/boxes';

import { splitLevels } from '../splitLevels';
import type { LineCrop } from './cropLine';

const THRESHOLD_SAMPLE_INSET = 0.2;

interface LineGlyphs {
  /** The connected areas of ink, from left to right. */
  glyphs: BoundingBox[];
  backgroundLevel: number;
}

function getLevels({ data, width }: LineCrop, box: BoundingBox): number[] {
  const levels: number[] = [];
  for (let y = box.y; y < getBottom(box); y++) {
    for (let x = box.x; x < getRight(box); x++) levels.push(data[y * width + x] ?? 0);
  }
  return levels;
}

/** The outline of a text box is mostly background, even where bold digits fill most of it. */
function measureBackground(crop: LineCrop): number {
  const box = crop.textBox;
  const edges = [
    { ...box, height: 1 },
    { ...box, width: 1 },
    { ...box, y: getBottom(box), height: 1 },
    { ...box, x: getRight(box), width: 1 },
  ];
  return median(edges.flatMap((edge) => getLevels(crop, edge)));
}

/** A text box can overlap the frame of the tag, but its centre does not. */
function getCenterLevels(crop: LineCrop): number[] {
  const { x, y, width, height } = crop.textBox;
  const inset = Math.round(THRESHOLD_SAMPLE_INSET * Math.min(width, height));
  return getLevels(crop, {
    x: x + inset,
    y: y + inset,
    width: width - 2 * inset,
    height: height - 2 * inset,
  });
}

/** Separates the ink of `crop` from its background, whichever of the two is darker. */
export function findGlyphs(crop: LineCrop, minInkCoverage: number): LineGlyphs {
  const { threshold, darkLevel, lightLevel } = splitLevels(Uint8Array.from(getCenterLevels(crop)));
  const backgroundLevel = measureBackground(crop);
  const [inkLevel, paperLevel] =
    backgroundLevel > threshold ? [darkLevel, lightLevel] : [lightLevel, darkLevel];

  const mask = crop.data.map((level) =>
    Number((level - paperLevel) / (inkLevel - paperLevel) >= minInkCoverage)
  );
  const glyphs = new Image(crop.width, crop.height, 1, mask)
    .contours()
    .sort((first, second) => first.x - second.x);
  return { glyphs, backgroundLevel };
}
