import { maxBy } from 'es-toolkit';

import type { ScanResponseItem } from '@core/api/scan';
import { joinBlocks } from '@core/price/joinBlocks';

import { SUM_ROLES } from '../lineRoles';
import type { ReceiptLine } from '../ReceiptLine';
import { MIN_LABEL_CONFIDENCE } from '../receiptSettings';
import type { ItemCandidate } from './findItemCandidates';
import { formatItemLabels } from './formatItemLabels';
import { type ItemText, parseItemText } from './parseItemText';
import { isHeaderLine } from './selectPriceColumn';

const ABOVE = -1;
const BELOW = 1;

/** Gives each item its name and quantity, which a receipt may print on an adjacent line. */
export function labelItems(items: ItemCandidate[], lines: ReceiptLine[]): ScanResponseItem[] {
  function findDetailLine({ line }: ItemCandidate, offset: number): ReceiptLine | undefined {
    const neighbor = lines[line.index + offset];
    if (!neighbor || SUM_ROLES.includes(neighbor.role) || isHeaderLine(neighbor)) return undefined;
    return items.some((item) => item.line === neighbor) ? undefined : neighbor;
  }

  // A receipt prints all of its two-line items in the same order.
  const namelessItems = items.filter((item) => !readText(item.line, item).name);
  const countNames = (offset: number): number =>
    namelessItems.filter((item) => readText(findDetailLine(item, offset), item).name).length;
  const nameOffset = countNames(BELOW) > countNames(ABOVE) ? BELOW : ABOVE;

  const namedItems = items.map((item) => {
    const nameLine = namelessItems.includes(item) ? findDetailLine(item, nameOffset) : item.line;
    const quantityTexts = [ABOVE, BELOW]
      .map((offset) => parseItemText(findDetailLine(item, offset)?.text ?? '', item.amount))
      .filter(({ name }) => !name);
    const nameBlocks = nameLine?.labelBlocks ?? [];
    const confidence = maxBy(nameBlocks, ({ box }) => box.width)?.confidence ?? 0;
    return {
      ...item,
      name: confidence >= MIN_LABEL_CONFIDENCE ? readText(nameLine, item).name : '',
      quantity: [readText(item.line, item), ...quantityTexts].find((text) => text.quantity)
        ?.quantity,
      nameBox: nameBlocks.length > 0 ? joinBlocks(nameBlocks).box : undefined,
    };
  });
  const labels = formatItemLabels(namedItems);
  return namedItems.map(({ line, amount, nameBox }, index) => ({
    label: labels[index] ?? '',
    translatedLabel: null,
    amount,
    labelBoundingBox: nameBox,
    priceBoundingBox: line.price.box,
  }));
}

function readText(line: ReceiptLine | undefined, { amount }: ItemCandidate): ItemText {
  return parseItemText(joinBlocks(line?.labelBlocks ?? []).text, amount);
}
