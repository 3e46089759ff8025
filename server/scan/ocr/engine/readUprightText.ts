import type { RecognizedText } from '../OcrPage';
import { getMean } from '../statistics';
import {
  MIN_LINE_ELONGATION,
  MIN_UPRIGHT_CONFIDENCE,
  ORIENTATION_CONFIDENCE_MARGIN,
  ORIENTATION_SAMPLE_COUNT,
} from './engineSettings';
import { estimateSkew, estimateTextAngle } from './estimateTextAngle';
import { orientRegion, QUARTER_TURN, type Region, rotatePoint } from './geometry';

type Recognize = (region: Region) => Promise<RecognizedText>;

export interface TextLine extends RecognizedText {
  region: Region;
}

interface UprightText {
  /** The clockwise rotation of the page within the photo, in radians. */
  pageAngle: number;
  lines: TextLine[];
}

const CJK_CHARACTER = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]/gu;

/** Finds which way is up from the shapes of `regions` and the confidence of their text. */
export async function readUprightText(
  regions: Region[],
  recognize: Recognize
): Promise<UprightText> {
  const skew = estimateSkew(regions);
  const textAngle = estimateTextAngle(regions);
  const lines = await readLines(regions, textAngle, recognize);
  const sampleInterval = Math.ceil(lines.length / ORIENTATION_SAMPLE_COUNT);
  const samples = lines.filter((_, index) => index % sampleInterval === 0);

  let pageAngle = textAngle;
  if (textAngle !== skew && (await isVerticalWriting(samples, skew, recognize))) pageAngle = skew;
  else if (await isUpsideDown(samples, textAngle, recognize)) pageAngle = textAngle + Math.PI;
  return {
    pageAngle,
    lines: pageAngle === textAngle ? lines : await readLines(regions, pageAngle, recognize),
  };
}

async function readLines(
  regions: Region[],
  pageAngle: number,
  recognize: Recognize
): Promise<TextLine[]> {
  const lines: TextLine[] = [];
  for (const region of regions.map((detected) => orientRegion(detected, pageAngle))) {
    const isColumn = region.height >= MIN_LINE_ELONGATION * region.width;
    const readingAngle = isColumn ? pageAngle + QUARTER_TURN : pageAngle;
    lines.push({ region, ...(await recognize(orientRegion(region, readingAngle))) });
  }
  return lines;
}

function getMeanConfidence(lines: TextLine[]): number {
  return getMean(lines.map((line) => line.confidence));
}

async function isUpsideDown(
  lines: TextLine[],
  pageAngle: number,
  recognize: Recognize
): Promise<boolean> {
  const confidence = getMeanConfidence(lines);
  if (confidence >= MIN_UPRIGHT_CONFIDENCE) return false;
  const regions = lines.map((line) => line.region);
  const invertedLines = await readLines(regions, pageAngle + Math.PI, recognize);
  return getMeanConfidence(invertedLines) > confidence + ORIENTATION_CONFIDENCE_MARGIN;
}

/** Columns of Japanese or Chinese have the shape of sideways lines, but upright glyphs. */
async function isVerticalWriting(
  columns: TextLine[],
  skew: number,
  recognize: Recognize
): Promise<boolean> {
  const text = columns.map((column) => column.text).join('');
  if (text.replace(CJK_CHARACTER, '').length >= text.length / 2) return false;
  const glyphs = columns.map((column) => getFirstGlyph(column.region));
  const uprightGlyphs = await readLines(glyphs, skew, recognize);
  const sidewaysGlyphs = await readLines(glyphs, skew + QUARTER_TURN, recognize);
  return getMeanConfidence(uprightGlyphs) > getMeanConfidence(sidewaysGlyphs);
}

function getFirstGlyph({ center, width, height, angle }: Region): Region {
  const offset = rotatePoint({ x: (height - width) / 2, y: 0 }, angle);
  return {
    center: { x: center.x + offset.x, y: center.y + offset.y },
    width: height,
    height,
    angle,
  };
}
