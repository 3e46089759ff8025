import type { RecognizedText } from '../OcrPage';
import { MIN_LINE_ELONGATION } from './engineSettings';
import { orientRegion, QUARTER_TURN, type Region } from './geometry';

export type Recognize = (region: Region) => Promise<RecognizedText>;

export interface TextLine extends RecognizedText {
  /** Its width runs along the page's horizontal axis. */
  region: Region;
}

/** Reads each region of a page at `pageAngle` from left to right, or a column from the top. */
export async function readLines(
  regions: Region[],
  pageAngle: number,
  recognize: Recognize
): Promise<TextLine[]> {
  const lines: TextLine[] = [];
  for (const region of regions.map((detected) => orientRegion(detected, pageAngle))) {
    const isColumn = region.height >= MIN_LINE_ELONGATION * region.width;
    const readingAngle = isColumn ? region.angle + QUARTER_TURN : region.angle;
    lines.push({ region, ...(await recognize(orientRegion(region, readingAngle))) });
  }
  return lines;
}
