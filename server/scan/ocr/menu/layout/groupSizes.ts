import { sortBy } from 'es-toolkit';

import type { BoundingBox } from '@core/api/scan';
import { mergeBoxes } from '@core/price/boxes';

import { MAX_SIZE_GAP } from './layoutSettings';
import { findLeftNeighbor, getHorizontalGap } from '../boxGeometry';
import type { MenuLine, MenuPrice } from '../MenuEntry';

/** The prices of one dish, from left to right. */
export interface PriceGroup {
  prices: MenuPrice[];
  box: BoundingBox;
}

/** Groups the prices that stand side by side with none of `lines` between them. */
export function groupSizes(prices: MenuPrice[], lines: MenuLine[]): PriceGroup[] {
  const cells = [...prices, ...lines];
  const groups: MenuPrice[][] = [];
  for (const price of sortBy(prices, [({ box }) => box.x])) {
    const neighbor = findLeftNeighbor(price, cells);
    const isNear = neighbor && getHorizontalGap(price, neighbor) < MAX_SIZE_GAP * price.box.height;
    const group = groups.find((candidate) => isNear && candidate.at(-1) === neighbor);
    if (group) group.push(price);
    else groups.push([price]);
  }
  return groups.map((group) => ({ prices: group, box: mergeBoxes(group.map(({ box }) => box)) }));
}
