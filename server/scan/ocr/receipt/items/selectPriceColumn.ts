import { compact, medianBy } from 'es-toolkit';

import { getRight } from '@core/price/boxes';

import { isInColumn } from '../isInColumn';
import { isPriced, type PricedLine, type ReceiptLine } from '../ReceiptLine';
import { MAX_TOTAL_RATIO, MIN_BARE_ITEM_SHARE } from '../receiptSettings';
import { DATE_PATTERN, TIME_PATTERN } from '../timestampPatterns';
import { isUnitPriceLine } from './parseItemText';

/** Keeps the prices below the header that are printed like the total and aligned with the others. */
export function selectPriceColumn(billLines: ReceiptLine[], totalLine?: PricedLine): PricedLine[] {
  const maxAmount = MAX_TOTAL_RATIO * (totalLine?.price.amount ?? Infinity);
  const isInWholeUnits = totalLine && !totalLine.price.hasFraction;
  const minBareAmount = isInWholeUnits ? MIN_BARE_ITEM_SHARE * totalLine.price.amount : Infinity;
  const lines = billLines
    .filter(isPriced)
    .filter(
      ({ price }) =>
        (!price.isBare || price.amount >= minBareAmount) &&
        price.amount !== 0 &&
        price.amount <= maxAmount
    )
    .filter((line) => !isUnitPriceLine(line));

  const middleIndex = lines[Math.floor((lines.length - 1) / 2)]?.index ?? 0;
  const headerIndex = billLines.slice(0, middleIndex + 1).findLastIndex(isHeaderLine);
  const columnRight = medianBy(compact([...lines, totalLine]), ({ price }) => getRight(price.box));
  return lines.filter((line) => line.index > headerIndex && isInColumn(line, columnRight));
}

export function isHeaderLine({ text, keywordKinds, amounts }: ReceiptLine): boolean {
  return (
    DATE_PATTERN.test(text) ||
    TIME_PATTERN.test(text) ||
    (keywordKinds.has('column') && amounts.length === 0)
  );
}
