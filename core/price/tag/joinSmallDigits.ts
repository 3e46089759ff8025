import { MAX_CENTS_GAP, MAX_SMALL_GROUP_HEIGHT, MIN_CENTS_HEIGHT } from './tagSettings';
import type { BoundingBox } from '../../api/scan';
import { getCenterX, getRight, isOnLine, mergeBoxes } from '../boxes';
import { formatSmallDigits } from '../notation/formatSmallDigits';
import type { TextBlock } from '../textBlock';

const INTEGER = '(\\D*\\d{1,3}(?:[., ]?\\d{3})*)[.,]? ?(€?)';
const SMALL_DIGITS = '(€?) ?[.,]?(\\d\\d0?)(?! ?(?:%|g\\b|[cm]l))(\\D*)';
const INTEGER_PATTERN = new RegExp(`^${INTEGER}$`);
const SMALL_DIGITS_PATTERN = new RegExp(`^${SMALL_DIGITS}$`);
const GROUP_PATTERN = /\d{3}/;
const SPLIT_PRICE_PATTERN = new RegExp(`^${INTEGER} ${SMALL_DIGITS}$`);

/** Rewrites `149 99` as `149⁹⁹`, and `2€ 49` as `2⁴⁹€`. */
function joinText(text: string): string {
  const [, integer, integerSymbol, digitsSymbol, digits, suffix] =
    SPLIT_PRICE_PATTERN.exec(text) ?? [];
  if (!digits) return text;
  return [integer, formatSmallDigits(digits), integerSymbol || digitsSymbol, suffix].join('');
}

function followsInteger({ text, box }: TextBlock, integerBox: BoundingBox): boolean {
  return (
    isOnLine(box, integerBox) &&
    box.height >= MIN_CENTS_HEIGHT * integerBox.height &&
    box.x > getCenterX(integerBox) &&
    box.x - getRight(integerBox) <= MAX_CENTS_GAP * integerBox.height &&
    // A group of thousands in full size may have cents of its own.
    (box.height <= MAX_SMALL_GROUP_HEIGHT * integerBox.height || !GROUP_PATTERN.test(text))
  );
}

/** Joins each integer with its small cents, which are its second word or the next block. */
export function joinSmallDigits(blocks: TextBlock[]): TextBlock[] {
  const tallestFirst = [...blocks].sort((first, second) => second.box.height - first.box.height);
  const digitBlocks = tallestFirst.filter(({ text }) => SMALL_DIGITS_PATTERN.test(text));
  const unusedBlocks = new Set(blocks);
  return tallestFirst.flatMap((block) => {
    if (!unusedBlocks.delete(block)) return [];
    const digits =
      INTEGER_PATTERN.test(block.text) &&
      digitBlocks.find((other) => unusedBlocks.has(other) && followsInteger(other, block.box));
    if (!digits) return { text: joinText(block.text), box: block.box };

    unusedBlocks.delete(digits);
    return {
      text: joinText(`${block.text} ${digits.text}`),
      box: mergeBoxes([block.box, digits.box]),
    };
  });
}
