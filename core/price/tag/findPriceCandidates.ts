import { countLetters } from './countLetters';
import type { DetachedSymbol } from './findDetachedSymbols';
import { findMinimum } from './findMinimum';
import { findPriceRole } from './findPriceRole';
import type { PriceCandidate } from './tagPrice';
import { MAX_SYMBOL_DISTANCE, MIN_NAME_LETTER_COUNT } from './tagSettings';
import type { BoundingBox } from '../../api/scan';
import { matchAt } from '../../text/matchAt';
import { getBoxDistance, isOnLine } from '../boxes';
import { findPrices } from '../findPrices';
import type { PrintedPrice } from '../printedPrice';
import type { TextBlock } from '../textBlock';

const INTEGER_PATTERN = /^\d+$/;
const TENTHS_PATTERN = /^\d+[.,]\d$/;
/** Text between two prices describes the second, except for a suffix such as `(税込)` or `/kg`. */
const SUFFIX_PATTERN = / ?(?:\([^\d()]+\)|\/[^\s\d]+)/y;

/** Assumes that all characters of `line` are equally wide. */
function estimateBox({ text, box }: TextBlock, { start, end }: PrintedPrice): BoundingBox {
  const characterWidth = box.width / text.length;
  return { ...box, x: box.x + start * characterWidth, width: (end - start) * characterWidth };
}

function findNearestSymbol(priceBox: BoundingBox, symbols: DetachedSymbol[]): readonly string[] {
  const getDistance = ({ box }: DetachedSymbol): number => getBoxDistance(box, priceBox);
  const nearSymbols = symbols.filter(
    (symbol) =>
      isOnLine(symbol.box, priceBox) && getDistance(symbol) <= MAX_SYMBOL_DISTANCE * priceBox.height
  );
  return findMinimum(nearSymbols, getDistance)?.currencyCodes ?? [];
}

/** Returns the positive prices of `line`. */
export function findPriceCandidates(
  line: TextBlock,
  detachedSymbols: DetachedSymbol[],
  currencyHint?: string
): PriceCandidate[] {
  const isInteger = ({ start, end }: PrintedPrice): boolean =>
    INTEGER_PATTERN.test(line.text.slice(start, end));
  const numbers = findPrices(line.text, currencyHint).filter(({ amount }) => amount.gt(0));
  const prices = numbers.every(isInteger) ? numbers : numbers.filter((price) => !isInteger(price));
  const captionEnds = prices
    .slice(0, -1)
    .map(({ end }) => end + (matchAt(SUFFIX_PATTERN, line.text, end)?.[0].length ?? 0));

  return prices.flatMap((price, index) => {
    const textBefore = line.text.slice(captionEnds[index - 1], price.start);
    const textAfter = line.text.slice(price.end, captionEnds[index]);
    const caption = `${textBefore.trim()} ${textAfter.trim()}`.trim();
    const priceText = line.text.slice(price.start, price.end);
    const role = findPriceRole(textBefore + priceText + textAfter);
    // An integer among ordinary words, as in "Merlot 2019", is part of a name.
    if (isInteger(price) && !role && countLetters(caption) >= MIN_NAME_LETTER_COUNT) return [];

    const box = estimateBox(line, price);
    const currencyCodes =
      price.currencyCodes.length > 0
        ? price.currencyCodes
        : findNearestSymbol(box, detachedSymbols);
    return {
      amount: price.amount,
      hasFraction: price.hasFraction,
      currencyCodes,
      box,
      caption: { text: caption, box: line.box },
      role,
      isBareInteger: isInteger(price) && currencyCodes.length === 0,
      isBareTenths: TENTHS_PATTERN.test(priceText),
    };
  });
}
