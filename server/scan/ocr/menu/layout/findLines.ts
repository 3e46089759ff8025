import { partition, sortBy } from 'es-toolkit';

import { getHeightRatio, getRight, mergeBoxes } from '@core/price/boxes';

import { PRICE_SUFFIX_PATTERN, WORD_PATTERN } from './findBlockPrices';
import { isCaption } from './isCaption';
import {
  MAX_LETTER_GAP,
  MAX_LETTER_WIDTH,
  MAX_WORD_GAP,
  MIN_ITEM_NUMBER_COUNT,
  MIN_PRICE_CONFIDENCE,
  MIN_WORD_HEIGHT_RATIO,
} from './layoutSettings';
import { findLeftNeighbor, getHorizontalGap } from '../boxGeometry';
import { joinCells } from '../joinCells';
import type { MenuBlock, MenuLine, MenuPrice } from '../MenuEntry';

const ITEM_NUMBER_PATTERN = /^[A-Z]?\d{1,3}[a-z]?[.)]?$/;

/** Returns the text before, between and after the `prices` of `block`. */
function removePrices(block: MenuBlock, prices: MenuPrice[]): MenuLine[] {
  return [undefined, ...prices].flatMap((previous, index) => {
    const next = prices[index];
    const text = block.text.slice(previous?.end, next?.start);
    const x = previous ? getRight(previous.box) : block.box.x;
    const width = (next ? next.box.x : getRight(block.box)) - x;
    const isSymbol = previous ? PRICE_SUFFIX_PATTERN.test(text) : next && width < block.box.height;
    if (isSymbol && !isCaption(text)) return [];
    // The confidence of a block with a price says nothing of a name that the first pass omitted.
    const confidence = prices.length > 0 && !WORD_PATTERN.test(text) ? 0 : block.confidence;
    return { ...block, text, confidence, box: { ...block.box, x, width }, cropBox: block.box };
  });
}

/** A few numbers are more likely misread glyphs of another script than item numbers. */
function removeItemNumbers(fragments: MenuLine[]): MenuLine[] {
  const [numbers, others] = partition(
    fragments,
    ({ text, confidence }) => ITEM_NUMBER_PATTERN.test(text) && confidence >= MIN_PRICE_CONFIDENCE
  );
  return numbers.length >= MIN_ITEM_NUMBER_COUNT ? others : fragments;
}

function isLetter({ box, glyphHeight }: MenuLine): boolean {
  return box.width < MAX_LETTER_WIDTH * glyphHeight;
}

/** A bullet, a pictogram or a currency symbol. One Han character can be a whole name. */
function isIcon(line: MenuLine): boolean {
  return isLetter(line) && !isCaption(line.text) && !/\p{sc=Han}/u.test(line.text);
}

function isSameLine(left: MenuLine, right: MenuLine): boolean {
  const maxGap = isLetter(left) && isLetter(right) ? MAX_LETTER_GAP : MAX_WORD_GAP;
  return (
    getHeightRatio(left.box, right.box) >= MIN_WORD_HEIGHT_RATIO &&
    getHorizontalGap(left, right) < maxGap * Math.min(left.box.height, right.box.height)
  );
}

function joinFragments(fragments: MenuLine[]): MenuLine {
  return fragments.reduce((left, right) => ({
    ...joinCells(left, right),
    cropBox: mergeBoxes([left.cropBox, right.cropBox]),
  }));
}

/** Returns the text of `blocks` that is not a price, with words and spaced letters joined. */
export function findLines(blocks: MenuBlock[], prices: MenuPrice[]): MenuLine[] {
  const fragments = removeItemNumbers(
    blocks.flatMap((block) =>
      removePrices(
        block,
        prices.filter((price) => price.block === block)
      )
    )
  );
  const cells = [...fragments, ...prices];
  const groups: MenuLine[][] = [];
  for (const fragment of sortBy(fragments, [({ box }) => box.x])) {
    const neighbor = findLeftNeighbor(fragment, cells);
    const group = groups.find((candidate) => candidate.at(-1) === neighbor);
    const last = group?.at(-1);
    if (group && last && isSameLine(last, fragment)) group.push(fragment);
    else groups.push([fragment]);
  }
  return groups.map(joinFragments).filter((line) => !isIcon(line));
}
