import { sum } from 'es-toolkit';

const LEVEL_COUNT = 256;

export interface LevelSplit {
  /** The highest dark level; -1 when all the pixels have one level. */
  threshold: number;
  /** The mean level of the dark pixels. */
  darkLevel: number;
  lightLevel: number;
  darkCount: number;
}

/** Otsu's method: the threshold that maximizes the variance between dark and light pixels. */
export function splitLevels(levels: Uint8Array): LevelSplit {
  const counts = Array<number>(LEVEL_COUNT).fill(0);
  for (const level of levels) counts[level] = (counts[level] ?? 0) + 1;
  const levelSum = sum(counts.map((count, level) => count * level));

  let bestSplit = { threshold: -1, darkLevel: 0, lightLevel: 0, darkCount: 0 };
  let bestVariance = 0;
  let darkCount = 0;
  let darkSum = 0;
  for (const [threshold, count] of counts.entries()) {
    darkCount += count;
    darkSum += count * threshold;
    const lightCount = levels.length - darkCount;
    if (darkCount === 0 || lightCount === 0) continue;

    const darkLevel = darkSum / darkCount;
    const lightLevel = (levelSum - darkSum) / lightCount;
    const variance = darkCount * lightCount * (lightLevel - darkLevel) ** 2;
    if (variance > bestVariance) {
      bestSplit = { threshold, darkLevel, lightLevel, darkCount };
      bestVariance = variance;
    }
  }
  return bestSplit;
}
