import { findMinimum } from './findMinimum';
import { findPriceRole } from './findPriceRole';
import type { PriceCandidate } from './tagPrice';
import { MAX_SYMBOL_DISTANCE } from './tagSettings';
import type { BoundingBox } from '../../api/scan';
import { getBoxDistance } from '../boxes';
import { findPrices } from '../findPrices';
import type { PrintedPrice } from '../printedPrice';
import { findSymbolAfter } from '../symbol/findAdjacentSymbol';
import type { TextBlock } from '../textBlock';

const INTEGER_PATTERN = /^\d+$/;

/** Assumes that all characters of `line` are equally wide. */
function estimateBox({ text, box }: TextBlock, { start, end }: PrintedPrice): BoundingBox {
  const characterWidth = box.width / text.length;
  return { ...box, x: box.x + start * characterWidth, width: (end - start) * characterWidth };
}

/** Returns the currencies of the nearest symbol that is printed as a block of its own. */
function findDetachedSymbol(priceBox: BoundingBox, blocks: TextBlock[]): readonly string[] {
  const symbols = blocks
    .filter(({ box }) => getBoxDistance(box, priceBox) <= MAX_SYMBOL_DISTANCE * priceBox.height)
    .flatMap(({ text, box }) => {
      const symbol = findSymbolAfter(text, 0);
      return symbol && ['', '.'].includes(text.slice(symbol.end)) ? { ...symbol, box } : [];
    });
  return findMinimum(symbols, ({ box }) => getBoxDistance(box, priceBox))?.currencyCodes ?? [];
}

/** Returns the positive prices of `line`. `blocks` is the text around it. */
export function findPriceCandidates(
  line: TextBlock,
  blocks: TextBlock[],
  currencyHint?: string
): PriceCandidate[] {
  const isInteger = ({ start, end }: PrintedPrice): boolean =>
    INTEGER_PATTERN.test(line.text.slice(start, end));
  const numbers = findPrices(line.text, currencyHint).filter(({ amount }) => amount.gt(0));
  const prices = numbers.every(isInteger) ? numbers : numbers.filter((price) => !isInteger(price));

  return prices.map((price, index) => {
    const textBefore = line.text.slice(prices[index - 1]?.end, price.start);
    const textAfter = index === prices.length - 1 ? line.text.slice(price.end) : '';
    const caption = `${textBefore.trim()} ${textAfter.trim()}`.trim();
    const box = estimateBox(line, price);
    const currencyCodes =
      price.currencyCodes.length > 0 ? price.currencyCodes : findDetachedSymbol(box, blocks);
    return {
      amount: price.amount,
      hasFraction: price.hasFraction,
      currencyCodes,
      box,
      caption: { text: caption, box: line.box },
      role: findPriceRole(textBefore + line.text.slice(price.start, price.end) + textAfter),
      isBareInteger: isInteger(price) && currencyCodes.length === 0,
    };
  });
}
