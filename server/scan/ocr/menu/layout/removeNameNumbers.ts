import { MIN_TRAILING_NUMBER_SHARE } from './layoutSettings';
import { findLeftNeighbor, findRightNeighbor, getHorizontalGap } from '../boxGeometry';
import type { MenuBlock, MenuPrice } from '../MenuEntry';

export function isBareInteger({ block, start, end }: MenuPrice): boolean {
  return /^-?\d+$/.test(block.text.slice(start, end));
}

/** Removes item numbers, and the volumes and vintages at the end of names that have a price. */
export function removeNameNumbers(candidates: MenuPrice[], blocks: MenuBlock[]): MenuPrice[] {
  const priceBlocks = new Set<MenuBlock | undefined>(
    candidates.filter((price) => !price.isInline).map((price) => price.block)
  );

  function endsName({ block, end, isInline, currencyCodes }: MenuPrice): boolean {
    // 块 in "排骨（3块）" counts pieces, although it is also a word for the yuan.
    const lacksSymbol = currencyCodes.length === 0 || /^[)）]/.test(block.text.slice(end));
    return isInline && lacksSymbol && priceBlocks.has(findRightNeighbor(block, blocks));
  }

  function precedesName(price: MenuPrice): boolean {
    const left = findLeftNeighbor(price.block, blocks);
    const right = findRightNeighbor(price.block, blocks);
    if (price.isInline || !isBareInteger(price) || !right || priceBlocks.has(right)) return false;
    return (
      !left ||
      (priceBlocks.has(left) && getHorizontalGap(price, right) < getHorizontalGap(price, left))
    );
  }

  const numbers = candidates.filter((price) => !endsName(price));
  const trailingNumbers = numbers.filter((price) => !precedesName(price));
  // Where nearly every number precedes a name, as on a right-to-left menu, those are the prices.
  return trailingNumbers.length >= MIN_TRAILING_NUMBER_SHARE * numbers.length
    ? trailingNumbers
    : numbers;
}
