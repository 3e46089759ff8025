import { formatSmallDigits } from '@core/price/notation/formatSmallDigits';

import type { OcrBlock } from '../OcrPage';
import { countDigits } from './countDigits';
import { MIN_SMALL_DIGITS_CONFIDENCE } from './glyphSettings';
import { readSizeSteps, type SizeStepReading } from './readSizeSteps';
import type { TagPage } from './TagPage';

const CENT_DIGIT_COUNT = 2;
const INTEGER_PATTERN = /^(.*\d)\W?$/;
const SMALL_DIGITS_PATTERN = /^\D{0,2}(\d\d0?)(?!\d|%)/;
/** Marks such as ° and " after the integer are misread small digits, not a suffix. */
const SUFFIX_PATTERN = /[\p{L}\p{Sc}/(). ]*$/u;
const SEPARATOR_PATTERN = /\d[.,]\d/;

/** Uncertain cents are a small error, which is acceptable only to supply a missing separator. */
function correctsMagnitude(firstText: string, integer: string, smallDigits: string): boolean {
  return (
    !SEPARATOR_PATTERN.test(firstText) &&
    smallDigits.length === CENT_DIGIT_COUNT &&
    countDigits(integer + smallDigits) >= countDigits(firstText)
  );
}

async function readPrice(
  block: OcrBlock,
  { smallText, readLargeText, width }: SizeStepReading
): Promise<OcrBlock | null> {
  const smallDigits = SMALL_DIGITS_PATTERN.exec(smallText.text)?.[1];
  if (!smallDigits) return null;

  const largeText = await readLargeText();
  const integer = INTEGER_PATTERN.exec(largeText.text)?.[1];
  const isCertain = smallText.confidence >= MIN_SMALL_DIGITS_CONFIDENCE;
  if (!integer || !(isCertain || correctsMagnitude(block.text, integer, smallDigits))) return null;

  // A false group of thousands changes the magnitude, so only cents can raise the confidence.
  const rereadConfidence =
    smallDigits.length === CENT_DIGIT_COUNT
      ? Math.min(largeText.confidence, smallText.confidence)
      : 0;
  const suffix = SUFFIX_PATTERN.exec(block.text)?.[0] ?? '';
  return {
    ...block,
    text: integer + formatSmallDigits(smallDigits) + suffix,
    confidence: Math.max(block.confidence, rereadConfidence),
    box: { ...block.box, width: Math.max(block.box.width, width) },
  };
}

function endsWithSmallDigits({ text }: OcrBlock, { smallText }: SizeStepReading): boolean {
  return (
    !SEPARATOR_PATTERN.test(text) &&
    countDigits(smallText.text) > 0 &&
    text.endsWith(smallText.text)
  );
}

/**
 * The recognizer reads 59⁹⁰ as `5990`, `590` or `59`. Returns `block` with its small digits as
 * superscripts, with confidence 0 when they cannot be separated, or `null` when it has none.
 */
export async function rereadSmallDigits(block: OcrBlock, page: TagPage): Promise<OcrBlock | null> {
  let hasMergedDigits = false;
  for await (const step of readSizeSteps(block.box, page)) {
    const price = await readPrice(block, step);
    if (price) return price;
    hasMergedDigits ||= endsWithSmallDigits(block, step);
  }
  return hasMergedDigits ? { ...block, confidence: 0 } : null;
}
