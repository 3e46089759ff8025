import { sortBy } from 'es-toolkit';

import { getCenterY } from '@core/price/boxes';

import { type Boxed, getHorizontalGap } from '../boxGeometry';

/** Groups items that overlap horizontally. Columns run left to right, each top to bottom. */
export function groupIntoColumns<Item extends Boxed>(items: Item[]): Item[][] {
  const columns: Item[][] = [];
  for (const item of sortBy(items, [({ box }) => box.x])) {
    const column = columns.at(-1);
    if (column?.some((other) => getHorizontalGap(item, other) < 0)) column.push(item);
    else columns.push([item]);
  }
  return columns.map((column) => sortBy(column, [({ box }) => getCenterY(box)]));
}
