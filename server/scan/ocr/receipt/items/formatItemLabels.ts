import Big from 'big.js';

import { MAX_UNMARKED_QUANTITY } from '../receiptSettings';
import type { ItemText } from './parseItemText';

interface NamedItem extends ItemText {
  amount: number;
}

const LEADING_COUNT_PATTERN = /^([1-9]\d?)(?:[.,]0+ | (?![cdm]?l |k?g |oz )|\.?(?=\p{Lu}\p{L}))/u;

/** Returns "2 × Name" for each item, or the name alone for a quantity of 1. */
export function formatItemLabels(items: NamedItem[]): string[] {
  const numberedItems = items.filter(({ name }) => LEADING_COUNT_PATTERN.test(name));
  const hasCountColumn = numberedItems.length >= items.length / 2;

  return items.map(({ name, quantity, amount }) => {
    const leadingNumber = Number(LEADING_COUNT_PATTERN.exec(name)?.[1]);
    const isCount = hasCountColumn && isPlausibleCount(leadingNumber, amount);
    const count = quantity ?? (isCount ? leadingNumber : undefined);
    const productName = count === leadingNumber ? name.replace(LEADING_COUNT_PATTERN, '') : name;
    return count && count !== 1 && productName ? `${count} × ${productName}` : productName;
  });
}

/** A count divides the line total into whole cents. */
function isPlausibleCount(count: number, lineTotal: number): boolean {
  return count <= MAX_UNMARKED_QUANTITY && Big(lineTotal).times(100).mod(count).eq(0);
}
