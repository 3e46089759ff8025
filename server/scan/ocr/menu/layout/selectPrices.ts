import { groupBy, maxBy, uniqWith } from 'es-toolkit';

import { containsCenter } from '@core/price/boxes';

import { getRatioToMedian } from './getRatioToMedian';
import { isDescription, startsMidSentence } from './isDescription';
import {
  MAX_UNUSUAL_PRICE_RATIO,
  MAX_USUAL_PRICE_RATIO,
  MIN_PRICE_COUNT_FOR_MEDIAN,
  MIN_PRICE_SCALE,
  MIN_SENTENCE_WORD_COUNT,
} from './layoutSettings';
import { isBareInteger, removeNameNumbers } from './removeNameNumbers';
import { restoreDecimalMarks } from './restoreDecimalMarks';
import { findLeftNeighbor, getHorizontalGap } from '../boxGeometry';
import type { MenuBlock, MenuPrice } from '../MenuEntry';

/** The passes of the detector can each return the same printed price. */
function isDuplicate(first: MenuPrice, second: MenuPrice): boolean {
  return (
    first.amount.eq(second.amount) &&
    (containsCenter(first.box, second.box) || containsCenter(second.box, first.box))
  );
}

function getStyle(price: MenuPrice): string {
  return [isBareInteger(price), price.hasFraction, price.isInline].join();
}

function isInColumnOf(price: MenuPrice, other: MenuPrice): boolean {
  return (
    getHorizontalGap(price, other) < 0 &&
    price.block.glyphHeight >= MIN_PRICE_SCALE * other.block.glyphHeight
  );
}

function isSentence(block: MenuBlock): boolean {
  return block.text.split(' ').length >= MIN_SENTENCE_WORD_COUNT || isDescription(block);
}

/** Rejects house numbers, page numbers and the surcharges inside descriptions. */
function fitsLayout(price: MenuPrice, usualPrices: MenuPrice[], blocks: MenuBlock[]): boolean {
  if (usualPrices.length > 1 && usualPrices.includes(price)) return true;
  const isInColumn = usualPrices.some((usual) => isInColumnOf(price, usual));
  if (price.isInline) {
    const followsLongName = isInColumn && !startsMidSentence(price.block.text);
    return !isBareInteger(price) && (followsLongName || !isSentence(price.block));
  }
  if (isInColumn) return true;
  const left = findLeftNeighbor(price.block, blocks);
  return !isBareInteger(price) && !(left && isSentence(left));
}

function fitsMagnitude(price: MenuPrice, usualPrices: MenuPrice[]): boolean {
  if (usualPrices.length < MIN_PRICE_COUNT_FOR_MEDIAN) return true;
  const isUsualNotation = usualPrices.some((usual) => usual.hasFraction === price.hasFraction);
  return (
    getRatioToMedian(price, usualPrices) <=
    (isUsualNotation ? MAX_USUAL_PRICE_RATIO : MAX_UNUSUAL_PRICE_RATIO)
  );
}

/** Keeps the `candidates` that agree with how this menu prints most of its prices. */
export function selectPrices(candidates: MenuPrice[], blocks: MenuBlock[]): MenuPrice[] {
  const distinctCandidates = uniqWith(candidates, isDuplicate);
  const prices = restoreDecimalMarks(removeNameNumbers(distinctCandidates, blocks));
  const usualPrices =
    maxBy(Object.values(groupBy(prices, getStyle)), (group) => group.length) ?? [];
  return prices.filter(
    (price) => fitsLayout(price, usualPrices, blocks) && fitsMagnitude(price, usualPrices)
  );
}
