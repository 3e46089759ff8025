import type { BoundingBox } from '@core/api/scan';
import { findPrices } from '@core/price/findPrices';
import { joinBlocks } from '@core/price/joinBlocks';
import type { PrintedPrice } from '@core/price/printedPrice';
import { countLetters } from '@core/price/tag/countLetters';

import type { OcrBlock } from '../../OcrPage';
import { findKeywordKinds } from '../keywords/findKeywordKinds';
import { TOTAL_ROLES } from '../lineRoles';
import type { ReceiptLine } from '../ReceiptLine';
import { MAX_CHARACTER_WIDTH, MAX_SUFFIX_LETTER_COUNT, MAX_TAX_RATE } from '../receiptSettings';
import { findLineRole } from './findLineRole';

interface RowPrice extends PrintedPrice {
  block: OcrBlock;
  isBare: boolean;
}

/** A single letter is more often part of a word or a code than a currency symbol. */
const BARE_NUMBER_PATTERN = /^(?:[a-z] ?)?\d+(?: ?[a-z])?$/i;

export function readReceiptLine(
  row: OcrBlock[],
  index: number,
  currencyCode?: string
): ReceiptLine {
  const { text } = joinBlocks(row);
  const keywordKinds = findKeywordKinds(text);
  const prices = row.flatMap((block) =>
    findPrices(block.text, currencyCode).map((price) => {
      const isBare = BARE_NUMBER_PATTERN.test(block.text.slice(price.start, price.end));
      return { ...price, block, isBare };
    })
  );
  const amounts = prices.map(({ amount }) => amount.toNumber());
  const line = { index, text, keywordKinds, role: findLineRole(keywordKinds), amounts };

  const finalPrice = findFinalPrice(prices);
  if (!finalPrice) return { ...line, labelBlocks: row };
  const { block, start, end, amount, hasFraction, isBare } = finalPrice;
  const blockIndex = row.indexOf(block);
  const suffix = block.text.slice(end) + joinBlocks(row.slice(blockIndex + 1)).text;
  const isTotal = TOTAL_ROLES.includes(line.role) && !isBare;
  if (!isTotal && countLetters(suffix) > MAX_SUFFIX_LETTER_COUNT)
    return { ...line, labelBlocks: row };

  // A currency code may be in the block before or after its amount.
  const rowPrice = findPrices(text, currencyCode).findLast((price) => price.amount.eq(amount));
  const { currencyCodes } = rowPrice ?? finalPrice;
  const [prefixBox, box] = splitBox(block, start);
  const prefix = { ...block, text: block.text.slice(0, start).trim(), box: prefixBox };
  const hasPrefix = start > 0 || prefixBox.width > prefixBox.height;
  return {
    ...line,
    labelBlocks: [...row.slice(0, blockIndex), ...(hasPrefix ? [prefix] : [])],
    price: { amount: amount.toNumber(), box, currencyCodes, hasFraction, isBare },
  };
}

/** A small integer after a formatted amount is a tax class or a rate. */
function findFinalPrice(prices: RowPrice[]): RowPrice | undefined {
  return (
    prices.findLast(({ isBare, amount }) => !isBare || amount.gt(MAX_TAX_RATE)) ?? prices.at(-1)
  );
}

/** Measures from the right, since OCR omits the characters of a name in an unknown script. */
function splitBox({ text, box }: OcrBlock, textOffset: number): [BoundingBox, BoundingBox] {
  const characterWidth = Math.min(box.width / text.length, MAX_CHARACTER_WIDTH * box.height);
  const rightWidth = (text.length - textOffset) * characterWidth;
  const leftWidth = box.width - rightWidth;
  return [
    { ...box, width: leftWidth },
    { ...box, x: box.x + leftWidth, width: rightWidth },
  ];
}
