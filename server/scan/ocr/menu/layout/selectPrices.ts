import { groupBy, maxBy } from 'es-toolkit';

import { isDescription } from './isDescription';
import {
  MAX_UNUSUAL_PRICE_RATIO,
  MAX_USUAL_PRICE_RATIO,
  MIN_PRICE_COUNT_FOR_MEDIAN,
  MIN_PRICE_SCALE,
  MIN_SENTENCE_WORD_COUNT,
} from './layoutSettings';
import { isBareInteger, removeNameNumbers } from './removeNameNumbers';
import { getMedian } from '../../statistics';
import { findLeftNeighbor, getHorizontalGap } from '../boxGeometry';
import type { MenuBlock, MenuPrice } from '../MenuEntry';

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
  if (price.isInline) return !isBareInteger(price) && !isSentence(price.block);
  if (usualPrices.some((usual) => isInColumnOf(price, usual))) return true;
  const left = findLeftNeighbor(price.block, blocks);
  return !isBareInteger(price) && !(left && isSentence(left));
}

function fitsMagnitude(price: MenuPrice, usualPrices: MenuPrice[]): boolean {
  if (usualPrices.length < MIN_PRICE_COUNT_FOR_MEDIAN) return true;
  const ratio =
    price.amount.toNumber() / getMedian(usualPrices.map(({ amount }) => amount.toNumber()));
  const isUsualNotation = usualPrices.some((usual) => usual.hasFraction === price.hasFraction);
  return (
    Math.max(ratio, 1 / ratio) <=
    (isUsualNotation ? MAX_USUAL_PRICE_RATIO : MAX_UNUSUAL_PRICE_RATIO)
  );
}

/** Keeps the `candidates` that agree with how this menu prints most of its prices. */
export function selectPrices(candidates: MenuPrice[], blocks: MenuBlock[]): MenuPrice[] {
  const prices = removeNameNumbers(candidates, blocks);
  const usualPrices =
    maxBy(Object.values(groupBy(prices, getStyle)), (group) => group.length) ?? [];
  return prices.filter(
    (price) => fitsLayout(price, usualPrices, blocks) && fitsMagnitude(price, usualPrices)
  );
}
