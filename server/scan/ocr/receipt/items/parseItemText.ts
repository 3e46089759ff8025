import { dropRightWhile } from 'es-toolkit';

import { joinBlocks } from '@core/price/joinBlocks';
import { countLetters } from '@core/price/tag/countLetters';

import type { PricedLine } from '../ReceiptLine';
import { MIN_NAME_LETTER_COUNT } from '../receiptSettings';
import { findQuantity } from './findQuantity';

export interface ItemText {
  /** Empty when the text has only numbers, units and codes. */
  name: string;
  quantity?: number;
}

const NUMBER = String.raw`\d{1,6}(?:[.,]\d{1,3})?`;
const UNIT = '(?:kg|lbs?|ks|szt|stk?|pcs?|ea|und?|vnt|tk|kpl|db|[个個点份瓶杯碗件位])';
const TIMES = '[x×*@]';
const CURRENCY = '(?:[$¥€£]|rm|rp|rs|kr|eur|chf)';
const UNIT_PRICE = String.raw`${CURRENCY}? ?\d+[.,]\d\d(?!\d? ?[cm]?l)`;
const MULTIPLIER = `${NUMBER} ?${UNIT}?\\.? ?${TIMES}`;

const FINAL_MULTIPLIER_PATTERN = new RegExp(`${MULTIPLIER}$`, 'i');
const MULTIPLICATION_PATTERN = new RegExp(`(?:^|[ (])${MULTIPLIER} ?${UNIT_PRICE}.*$`, 'i');
const MARKED_QUANTITY_PATTERN = new RegExp(
  [
    `^([1-9]\\d{0,2}) ?${TIMES}`,
    ` (\\d\\d?) ?(?:${TIMES}|[份瓶杯碗件位])$`,
    ` ${TIMES} ?(\\d\\d?)$`,
  ].join('|'),
  'i'
);
/** A word of a quantity or a unit price column, or a tax class. */
const NUMERIC_WORD_PATTERN = new RegExp(
  `^(?:[-\\d.,:%=/]|${UNIT}|${TIMES}|${CURRENCY})+$|^[a-f]$`,
  'i'
);
const ARTICLE_CODE_PATTERN = /(?<=^| )#?\d{5,}[a-z]{0,2}(?= |$)|^\d{6,}/gi;
/** US tills mark a price as taxable, non-taxable, food, both or weighed. */
const TAX_CLASS_PATTERN = /(?<=\d[.,]\d\d) [BFNTW]{1,2}$/;
const EDGE_PUNCTUATION_PATTERN = /^[\s.:*#=-]+|[\s.,:*#=@(-]+$/g;

/** Splits the text beside a line total of `amount` into the product's name and its quantity. */
export function parseItemText(text: string, amount: number): ItemText {
  const words = [
    TAX_CLASS_PATTERN,
    MULTIPLICATION_PATTERN,
    MARKED_QUANTITY_PATTERN,
    ARTICLE_CODE_PATTERN,
  ]
    .reduce((remainder, pattern) => remainder.replace(pattern, ''), text)
    .split(' ')
    .filter(Boolean);
  const name = dropRightWhile(words, (word) => NUMERIC_WORD_PATTERN.test(word))
    .join(' ')
    .replace(EDGE_PUNCTUATION_PATTERN, '');
  const quantity = findQuantity(text, Math.abs(amount));
  if (countLetters(name) < MIN_NAME_LETTER_COUNT) return { name: '', quantity };
  const markedQuantity = MARKED_QUANTITY_PATTERN.exec(text)?.slice(1).join('');
  return { name, quantity: quantity ?? (markedQuantity ? Number(markedQuantity) : undefined) };
}

/** Returns whether `line` is like "3 × 1.50", whose product is printed on another line. */
export function isUnitPriceLine({ labelBlocks, price }: PricedLine): boolean {
  const { text } = joinBlocks(labelBlocks);
  return FINAL_MULTIPLIER_PATTERN.test(text) && parseItemText(text, price.amount).name === '';
}
