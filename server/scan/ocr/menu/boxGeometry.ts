import { maxBy, minBy } from 'es-toolkit';

import type { BoundingBox } from '@core/api/scan';
import { getBottom, getCenterX, getCenterY, getRight } from '@core/price/boxes';

export interface Boxed {
  box: BoundingBox;
}

export function padBox({ x, y, width, height }: BoundingBox, padding: number): BoundingBox {
  return {
    x: x - padding,
    y: y - padding,
    width: width + 2 * padding,
    height: height + 2 * padding,
  };
}

/** Negative when the boxes overlap horizontally. */
export function getHorizontalGap(first: Boxed, second: Boxed): number {
  return Math.max(first.box.x, second.box.x) - Math.min(getRight(first.box), getRight(second.box));
}

export function getVerticalGap(first: Boxed, second: Boxed): number {
  return (
    Math.max(first.box.y, second.box.y) - Math.min(getBottom(first.box), getBottom(second.box))
  );
}

export function isSameRow(first: Boxed, second: Boxed): boolean {
  const offset = Math.abs(getCenterY(first.box) - getCenterY(second.box));
  return offset < Math.max(first.box.height, second.box.height) / 2;
}

export function findLeftNeighbor<Item extends Boxed>(
  origin: Boxed,
  items: Item[]
): Item | undefined {
  const row = items.filter(
    (item) => isSameRow(item, origin) && getCenterX(item.box) < origin.box.x
  );
  return maxBy(row, ({ box }) => getRight(box));
}

export function findRightNeighbor<Item extends Boxed>(
  origin: Boxed,
  items: Item[]
): Item | undefined {
  const row = items.filter(
    (item) => isSameRow(item, origin) && getCenterX(item.box) > getRight(origin.box)
  );
  return minBy(row, (item) => item.box.x);
}

export function findUpperNeighbor<Item extends Boxed>(
  origin: Boxed,
  items: Item[]
): Item | undefined {
  const column = items.filter(
    (item) => getHorizontalGap(item, origin) < 0 && getCenterY(item.box) < origin.box.y
  );
  return maxBy(column, ({ box }) => getCenterY(box));
}

export function findLowerNeighbor<Item extends Boxed>(
  origin: Boxed,
  items: Item[]
): Item | undefined {
  const column = items.filter(
    (item) => getHorizontalGap(item, origin) < 0 && getCenterY(item.box) > getBottom(origin.box)
  );
  return minBy(column, ({ box }) => getCenterY(box));
}
