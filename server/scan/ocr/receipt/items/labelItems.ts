import type { ScanResponseItem } from '@core/api/scan';
import { joinBlocks } from '@core/price/joinBlocks';

import { SUM_ROLES } from '../lineRoles';
import type { ReceiptLine } from '../ReceiptLine';
import { MAX_UNMARKED_QUANTITY } from '../receiptSettings';
import type { ItemCandidate } from './findItemCandidates';
import { type ItemText, parseItemText } from './parseItemText';

const ABOVE = -1;
const BELOW = 1;
const LEADING_COUNT_PATTERN = /^(\d{1,2})(?:[.,]0+ | |\.?(?=\p{Lu}\p{L}))/u;

/** Gives each item its name and quantity, which a receipt may print on an adjacent line. */
export function labelItems(items: ItemCandidate[], lines: ReceiptLine[]): ScanResponseItem[] {
  const readText = (line: ReceiptLine | undefined, amount: number): ItemText =>
    parseItemText(joinBlocks(line?.labelBlocks ?? []).text, amount);

  function findDetailLine({ line }: ItemCandidate, offset: number): ReceiptLine | undefined {
    const neighbor = lines[line.index + offset];
    if (!neighbor || items.some((item) => item.line === neighbor)) return undefined;
    return SUM_ROLES.includes(neighbor.role) || neighbor.keywordKinds.has('column')
      ? undefined
      : neighbor;
  }

  // A receipt prints all of its two-line items in the same order.
  const namelessItems = items.filter(({ line, amount }) => !readText(line, amount).name);
  const countNames = (offset: number): number =>
    namelessItems.filter((item) => {
      const line = findDetailLine(item, offset);
      return line?.price?.isBare !== false && readText(line, item.amount).name;
    }).length;
  const nameOffset = countNames(BELOW) > countNames(ABOVE) ? BELOW : ABOVE;

  const texts = items.map((item) => {
    const { line, amount } = item;
    const nameLine = namelessItems.includes(item) ? findDetailLine(item, nameOffset) : line;
    const { name } = readText(nameLine, amount);
    const detailTexts = [ABOVE, BELOW].map((offset) =>
      parseItemText(findDetailLine(item, offset)?.text ?? '', amount)
    );
    const quantity = [readText(line, amount), ...detailTexts.filter((text) => !text.name)].find(
      (text) => text.quantity
    )?.quantity;
    return {
      item,
      name,
      quantity,
      box: name && nameLine ? joinBlocks(nameLine.labelBlocks).box : undefined,
    };
  });
  const hasCountColumn =
    texts.filter(({ name }) => LEADING_COUNT_PATTERN.test(name)).length >= texts.length / 2;

  return texts.map(({ item, box, ...text }) => ({
    label: formatLabel(text, hasCountColumn),
    translatedLabel: null,
    amount: item.amount,
    labelBoundingBox: box,
    priceBoundingBox: item.line.price.box,
  }));
}

function formatLabel({ name, quantity }: ItemText, hasCountColumn: boolean): string {
  const leadingCount = Number(LEADING_COUNT_PATTERN.exec(name)?.[1]);
  const isQuantity = quantity
    ? leadingCount === quantity
    : hasCountColumn && leadingCount <= MAX_UNMARKED_QUANTITY;
  const count = isQuantity ? leadingCount : (quantity ?? 1);
  const productName = isQuantity ? name.replace(LEADING_COUNT_PATTERN, '') : name;
  return count === 1 || !productName ? productName : `${count} × ${productName}`;
}
