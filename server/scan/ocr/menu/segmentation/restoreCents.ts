import type { BoundingBox } from '@core/api/scan';
import { mergeBoxes } from '@core/price/boxes';

import { MAX_SMALL_DIGIT_HEIGHT, SEGMENT_PADDING } from './segmentationSettings';
import type { OcrBlock } from '../../OcrPage';
import { rereadSmallDigits } from '../../tag/rereadSmallDigits';
import { padBox } from '../boxGeometry';
import type { MenuPage } from '../MenuEntry';

const INTEGER_PATTERN = /^(\D?)\d{2,5}$/;
const CENT_DIGIT_COUNT = 2;

/** Compares with the preceding digit, because a currency symbol is taller than any digit. */
function endsInSmallDigits(digits: BoundingBox[]): boolean {
  const maxHeight = MAX_SMALL_DIGIT_HEIGHT * (digits.at(-CENT_DIGIT_COUNT - 1)?.height ?? 0);
  return digits.slice(-CENT_DIGIT_COUNT).every((digit) => digit.height < maxHeight);
}

async function readDigits(page: MenuPage, glyphs: BoundingBox[]): Promise<string> {
  const box = mergeBoxes(glyphs);
  const padding = SEGMENT_PADDING * box.height;
  // Padding on the right would include a part of the next glyph.
  const { text } = await page.recognizeLine(
    page.cropRegion({ ...padBox(box, padding), width: box.width + padding })
  );
  return text.replace(/\D/g, '');
}

/** Returns whether the glyph before the last two is the one that is missing from `text`. */
async function hasInnerSymbol(
  page: MenuPage,
  text: string,
  glyphs: BoundingBox[]
): Promise<boolean> {
  const integer = text.slice(0, -CENT_DIGIT_COUNT);
  return (
    integer !== '' &&
    glyphs.length === text.length + 1 &&
    (await readDigits(page, glyphs.slice(0, integer.length + 1))) === integer &&
    (await readDigits(page, glyphs.slice(0, integer.length))) === integer
  );
}

/** The recognizer reads both 12⁵⁰ and 12€50 as "1250". Returns the text with its cents marked. */
export async function restoreCents(
  page: MenuPage,
  block: OcrBlock,
  glyphs: BoundingBox[]
): Promise<string> {
  const { text } = block;
  const symbol = INTEGER_PATTERN.exec(text)?.[1];
  if (symbol === undefined) return text;
  if (endsInSmallDigits(glyphs.slice(symbol.length))) {
    return (await rereadSmallDigits(block, page))?.text ?? text;
  }
  if (symbol === '' && (await hasInnerSymbol(page, text, glyphs))) {
    return `${text.slice(0, -CENT_DIGIT_COUNT)},${text.slice(-CENT_DIGIT_COUNT)}`;
  }
  return text;
}
