import { MAX_WORD_GAP, MIN_WORD_HEIGHT_RATIO } from './tagSettings';
import { getHeightRatio, getRight, isOnLine } from '../boxes';
import { joinBlocks } from '../joinBlocks';
import { SUPERSCRIPT_DIGITS } from '../notation/patternParts';
import type { TextBlock } from '../textBlock';

const NUMBER_END_PATTERN = new RegExp(`[\\d${SUPERSCRIPT_DIGITS}]$`);
/** Three digits continue a number as its next group of thousands. */
const NEW_NUMBER_PATTERN = /^(?!\d{3}(?!\d))\W?\d/;

function continuesPhrase({ text, box }: TextBlock, phrase: TextBlock): boolean {
  const gap = Math.abs(box.x - getRight(phrase.box));
  return (
    gap <= MAX_WORD_GAP * box.height &&
    isOnLine(box, phrase.box) &&
    getHeightRatio(box, phrase.box) >= MIN_WORD_HEIGHT_RATIO &&
    !(NUMBER_END_PATTERN.test(phrase.text) && NEW_NUMBER_PATTERN.test(text))
  );
}

/** Joins neighbours of one print size into phrases, because an engine may return single words. */
export function joinWords(blocks: TextBlock[]): TextBlock[] {
  const phrases: TextBlock[] = [];
  for (const block of [...blocks].sort((first, second) => first.box.x - second.box.x)) {
    const index = phrases.findIndex((phrase) => continuesPhrase(block, phrase));
    const phrase = phrases[index];
    if (phrase) phrases[index] = joinBlocks([phrase, block]);
    else phrases.push(block);
  }
  return phrases;
}
