import { BARE_VOLUME_PATTERN } from './captionWords';
import { MIN_TRAILING_NUMBER_SHARE } from './layoutSettings';
import { findLeftNeighbor, findRightNeighbor, getHorizontalGap } from '../boxGeometry';
import type { MenuBlock, MenuPrice } from '../MenuEntry';

export function isBareInteger({ block, start, end, hasFraction }: MenuPrice): boolean {
  return !hasFraction && /^-?\d+$/.test(block.text.slice(start, end));
}

/** Removes item numbers, and the volumes and vintages between a name and its price. */
export function removeNameNumbers(candidates: MenuPrice[], blocks: MenuBlock[]): MenuPrice[] {
  const priceBlocks = new Set<MenuBlock | undefined>(
    candidates.filter((price) => !price.isInline).map((price) => price.block)
  );
  const precedesPrice = (block: MenuBlock): boolean =>
    priceBlocks.has(findRightNeighbor(block, blocks));

  function endsName({ block, end, isInline, currencyCodes }: MenuPrice): boolean {
    // 块 in "排骨（3块）" counts pieces, although it is also a word for the yuan.
    const lacksSymbol = currencyCodes.length === 0 || /^[)）]/.test(block.text.slice(end));
    return isInline && lacksSymbol && precedesPrice(block);
  }

  function isVolume({ block }: MenuPrice): boolean {
    return BARE_VOLUME_PATTERN.test(block.text) && precedesPrice(block);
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

  const numbers = candidates.filter((price) => !endsName(price) && !isVolume(price));
  const trailingNumbers = numbers.filter((price) => !precedesName(price));
  // Where nearly every number precedes a name, as on a right-to-left menu, those are the prices.
  return trailingNumbers.length >= MIN_TRAILING_NUMBER_SHARE * numbers.length
    ? trailingNumbers
    : numbers;
}
