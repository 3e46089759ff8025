import type { RgbImage } from '../../OcrPage';
import { type LevelSplit, splitLevels } from '../../splitLevels';

export const WHITE_LEVEL = 255;

interface Ink extends LevelSplit {
  /** One grey level per pixel, inverted where needed so that the text is dark. */
  levels: Uint8Array;
}

function convertToGrey({ data, width, height }: RgbImage): Uint8Array {
  const levels = new Uint8Array(width * height);
  for (let index = 0; index < levels.length; index++) {
    const red = data[3 * index] ?? 0;
    const green = data[3 * index + 1] ?? 0;
    const blue = data[3 * index + 2] ?? 0;
    levels[index] = 0.3 * red + 0.59 * green + 0.11 * blue;
  }
  return levels;
}

/** Separates the text of a line crop from its background, which covers most of the pixels. */
export function findInk(image: RgbImage): Ink {
  const levels = convertToGrey(image);
  const split = splitLevels(levels);
  if (split.darkCount <= levels.length / 2) return { ...split, levels };

  const invertedLevels = levels.map((level) => WHITE_LEVEL - level);
  return { ...splitLevels(invertedLevels), levels: invertedLevels };
}
