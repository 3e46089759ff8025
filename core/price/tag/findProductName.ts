import { countLetters } from './countLetters';
import { findDetachedSymbols } from './findDetachedSymbols';
import { findMinimum } from './findMinimum';
import type { TagPhrase } from './tagPrice';
import {
  MAX_WORD_GAP,
  MIN_NAME_LETTER_COUNT,
  MIN_NAME_LINE_HEIGHT_RATIO,
  TRAILING_CAPTION_PENALTY,
  TYPICAL_NAME_HEIGHT,
  TYPICAL_NAME_LETTER_COUNT,
} from './tagSettings';
import type { BoundingBox } from '../../api/scan';
import { getBottom, getBoxDistance, getCenterY, getHeightRatio, isOnLine } from '../boxes';
import { joinBlocks } from '../joinBlocks';
import type { TextBlock } from '../textBlock';

function scoreName({ text, box }: TextBlock, priceBox: BoundingBox): number {
  const height = Math.min(box.height / priceBox.height, TYPICAL_NAME_HEIGHT);
  const letterCount = Math.min(countLetters(text), TYPICAL_NAME_LETTER_COUNT);
  const distance = 1 + getBoxDistance(box, priceBox) / priceBox.height;
  const penalty = getCenterY(box) > getBottom(priceBox) ? TRAILING_CAPTION_PENALTY : 1;
  return (height ** 2 * letterCount) / (distance ** 2 * penalty);
}

/** Returns the largest, longest phrase near `priceBox`, with the lines that continue it. */
export function findProductName(priceBox: BoundingBox, phrases: TagPhrase[]): TextBlock | null {
  const names = phrases.filter(
    (phrase) =>
      !phrase.role &&
      countLetters(phrase.text) >= MIN_NAME_LETTER_COUNT &&
      findDetachedSymbols([phrase]).length === 0
  );
  const name = findMinimum(names, (phrase) => -scoreName(phrase, priceBox));
  if (!name) return null;

  const continuations = names.filter(
    ({ box }) =>
      !isOnLine(box, name.box) &&
      getHeightRatio(box, name.box) >= MIN_NAME_LINE_HEIGHT_RATIO &&
      getBoxDistance(box, name.box) <= MAX_WORD_GAP * name.box.height
  );
  return joinBlocks([name, ...continuations].sort((first, second) => first.box.y - second.box.y));
}
