import { findPrices } from '@core/price/findPrices';

import { COUNTER } from './captionWords';
import { MIN_PRICE_CONFIDENCE } from './layoutSettings';
import { sliceBox } from './sliceBox';
import type { MenuBlock, MenuPrice } from '../MenuEntry';

const MISREAD_SYMBOL = String.raw`\p{sc=Han}?[^\d)）\p{sc=Han}]{0,4}`;
const SERVING_UNIT = String.raw`[/／].{1,10}`;
const NOTE = String.raw`[(（].{0,12}`;
/** What can stand between a price and the next price or the end of the line. */
export const PRICE_SUFFIX_PATTERN = new RegExp(
  `^${MISREAD_SYMBOL} ?(?:${SERVING_UNIT}|${NOTE})?$`,
  'u'
);
/** In "1份 60", one portion costs 60. */
const COUNTER_PATTERN = new RegExp(`^ ?${COUNTER}`);
export const WORD_PATTERN = /\p{L}{2}/u;

/** Returns the numbers of `block` that have a currency symbol or end its line. */
export function findBlockPrices(block: MenuBlock, currencyCode?: string): MenuPrice[] {
  const prices: MenuPrice[] = [];
  for (const price of findPrices(block.text, currencyCode).reverse()) {
    const suffix = block.text.slice(price.end, prices[0]?.start);
    const isLegibleEnd =
      block.confidence >= MIN_PRICE_CONFIDENCE &&
      PRICE_SUFFIX_PATTERN.test(suffix) &&
      !COUNTER_PATTERN.test(suffix);
    if (price.amount.eq(0) || (price.currencyCodes.length === 0 && !isLegibleEnd)) continue;
    prices.unshift({
      ...price,
      // A dash before a price on a menu is a leader.
      amount: price.amount.abs(),
      block,
      box: sliceBox(block, price),
      isInline: WORD_PATTERN.test(block.text.slice(0, price.start)),
    });
  }
  return prices;
}
