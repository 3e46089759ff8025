import { meanBy } from 'es-toolkit';

import { MIN_VERTICAL_CJK_SHARE } from './engineSettings';
import { type Region, rotatePoint } from './geometry';
import { readLines, type Recognize, type TextLine } from './readLines';

const CJK_CHARACTER_PATTERN = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]/gu;
const LATIN_WORD_OR_DECIMAL_PATTERN = /[a-z]{5}|\d\.\d/i;

/**
 * Columns of Japanese or Chinese read like the lines of a sideways page. They differ in that their
 * single glyphs are upright at `pageAngle`.
 */
export async function isVerticalWriting(
  columns: TextLine[],
  pageAngle: number,
  recognize: Recognize
): Promise<boolean> {
  const text = columns.map((column) => column.text).join('');
  if (LATIN_WORD_OR_DECIMAL_PATTERN.test(text)) return false;
  const cjkCount = text.match(CJK_CHARACTER_PATTERN)?.length ?? 0;
  if (cjkCount <= MIN_VERTICAL_CJK_SHARE * text.length) return false;

  const glyphs = columns.map((column) => getFirstGlyph(column.region));
  const measureConfidence = async (angle: number): Promise<number> =>
    meanBy(await readLines(glyphs, angle, recognize), (line) => line.confidence);
  return (await measureConfidence(pageAngle)) > (await measureConfidence(pageAngle + Math.PI));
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
