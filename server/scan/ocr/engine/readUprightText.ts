import { meanBy } from 'es-toolkit';

import {
  LEGIBLE_TEXT_LENGTH,
  LEGIBILITY_EXPONENT,
  MIN_INVERTED_LEGIBILITY_RATIO,
  MIN_UPRIGHT_LEGIBILITY,
  ORIENTATION_SAMPLE_COUNT,
} from './engineSettings';
import { estimateSkew, estimateTextAngle } from './estimateTextAngle';
import type { Region } from './geometry';
import { isVerticalWriting } from './isVerticalWriting';
import { readLines, type Recognize, type TextLine } from './readLines';

interface UprightText {
  /** The clockwise rotation of the page within the photo, in radians. */
  pageAngle: number;
  lines: TextLine[];
}

/** Finds which way is up from the shapes of `regions` and the legibility of their text. */
export async function readUprightText(
  regions: Region[],
  recognize: Recognize
): Promise<UprightText> {
  const readAtAngle = async (pageAngle: number): Promise<UprightText> => ({
    pageAngle,
    lines: await readLines(regions, pageAngle, recognize),
  });
  const text = await readAtAngle(estimateTextAngle(regions));
  const sampleInterval = Math.ceil(regions.length / ORIENTATION_SAMPLE_COUNT);
  const samples = text.lines.filter((_, index) => index % sampleInterval === 0);

  if (await isUpsideDown(samples, text.pageAngle, recognize)) {
    return readAtAngle(text.pageAngle + Math.PI);
  }
  const skew = estimateSkew(regions);
  if (text.pageAngle !== skew && (await isVerticalWriting(samples, skew, recognize))) {
    return readAtAngle(skew);
  }
  return text;
}

async function isUpsideDown(
  lines: TextLine[],
  pageAngle: number,
  recognize: Recognize
): Promise<boolean> {
  const legibility = measureLegibility(lines);
  if (legibility >= MIN_UPRIGHT_LEGIBILITY) return false;
  const regions = lines.map((line) => line.region);
  const invertedLines = await readLines(regions, pageAngle + Math.PI, recognize);
  return measureLegibility(invertedLines) > legibility * MIN_INVERTED_LEGIBILITY_RATIO;
}

/** From 0 to 1. Inverted text yields a few characters of medium confidence, which count little. */
function measureLegibility(lines: TextLine[]): number {
  return meanBy(
    lines,
    ({ text, confidence }) =>
      Math.min(text.length / LEGIBLE_TEXT_LENGTH, 1) * confidence ** LEGIBILITY_EXPONENT
  );
}
