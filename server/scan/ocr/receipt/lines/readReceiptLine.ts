import { findPrices } from '@core/price/findPrices';
import { joinBlocks } from '@core/price/joinBlocks';
import type { PrintedPrice } from '@core/price/printedPrice';
import { countLetters } from '@core/price/tag/countLetters';
import type { TextBlock } from '@core/price/textBlock';

import { findKeywordKinds } from '../keywords/findKeywordKinds';
import type { ReceiptLine } from '../ReceiptLine';
import { MAX_SUFFIX_LETTER_COUNT, MAX_TAX_CLASS_NUMBER } from '../receiptSettings';
import { findLineRole } from './findLineRole';

interface RowPrice extends PrintedPrice {
  block: TextBlock;
  isBare: boolean;
}

const BARE_NUMBER_PATTERN = /^\d+$/;

export function readReceiptLine(
  row: TextBlock[],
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
  const { block, start, end, amount, currencyCodes, isBare } = finalPrice;
  const blockIndex = row.indexOf(block);
  const suffix = joinBlocks([sliceBlock(block, end), ...row.slice(blockIndex + 1)]);
  if (countLetters(suffix.text) > MAX_SUFFIX_LETTER_COUNT) return { ...line, labelBlocks: row };

  const { box } = sliceBlock(block, start, end);
  return {
    ...line,
    labelBlocks: [...row.slice(0, blockIndex), ...(start > 0 ? [sliceBlock(block, 0, start)] : [])],
    price: { amount: amount.toNumber(), box, currencyCodes, isBare },
  };
}

/** A small integer after a formatted amount is a tax class or a rate. */
function findFinalPrice(prices: RowPrice[]): RowPrice | undefined {
  return (
    prices.findLast(({ isBare, amount }) => !isBare || amount.gt(MAX_TAX_CLASS_NUMBER)) ??
    prices.at(-1)
  );
}

/** Assumes a monospaced font. */
function sliceBlock({ text, box }: TextBlock, start: number, end = text.length): TextBlock {
  const characterWidth = box.width / text.length;
  return {
    text: text.slice(start, end).trim(),
    box: { ...box, x: box.x + start * characterWidth, width: (end - start) * characterWidth },
  };
}
