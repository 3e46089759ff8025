import { maxBy, minBy } from 'es-toolkit';

import { getCenterY, mergeBoxes } from '@core/price/boxes';

import type { Dish } from './findDishes';
import { getHorizontalGap, isSameRow } from '../boxGeometry';
import type { MenuLine } from '../MenuEntry';

/** Returns the nearest heading above the row of `dish`. One centred over two columns heads both. */
export function findSectionHeading(dish: Dish, headings: MenuLine[]): MenuLine | undefined {
  const row = { box: mergeBoxes([dish.box, (dish.name ?? dish).box]) };
  const candidates = headings.filter(
    (heading) =>
      getCenterY(heading.box) < row.box.y && getHorizontalGap(heading, row) < heading.box.height / 2
  );
  const lowest = maxBy(candidates, ({ box }) => getCenterY(box));
  const lowestRow = candidates.filter((heading) => lowest && isSameRow(heading, lowest));
  return minBy(lowestRow, (heading) => getHorizontalGap(heading, row));
}
