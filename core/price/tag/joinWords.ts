import { MAX_WORD_GAP, MIN_WORD_HEIGHT_RATIO } from './tagSettings';
import type { BoundingBox } from '../../api/scan';
import { getHeightRatio, getRight, isOnLine } from '../boxes';
import { joinBlocks } from '../joinBlocks';
import type { TextBlock } from '../textBlock';

const NUMBER_END_PATTERN = /[\d⁰-⁹¹²³]$/;
const NEW_NUMBER_PATTERN = /^(?!\d{3}(?!\d))\W?\d/;

function areSeparateNumbers(text: string, nextText: string): boolean {
  return NUMBER_END_PATTERN.test(text) && NEW_NUMBER_PATTERN.test(nextText);
}

function isNextWord(box: BoundingBox, previousBox: BoundingBox): boolean {
  return (
    isOnLine(box, previousBox) &&
    Math.abs(box.x - getRight(previousBox)) <=
      MAX_WORD_GAP * Math.min(box.height, previousBox.height) &&
    getHeightRatio(box, previousBox) >= MIN_WORD_HEIGHT_RATIO
  );
}

/** Joins neighbours of one print size into phrases, because an engine may return single words. */
export function joinWords(blocks: TextBlock[]): TextBlock[] {
  const phrases: TextBlock[] = [];
  for (const block of [...blocks].sort((first, second) => first.box.x - second.box.x)) {
    const index = phrases.findIndex(
      ({ text, box }) => isNextWord(block.box, box) && !areSeparateNumbers(text, block.text)
    );
    const phrase = phrases[index];
    if (phrase) phrases[index] = joinBlocks([phrase, block]);
    else phrases.push(block);
  }
  return phrases;
}
