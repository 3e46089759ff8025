import type { BoundingBox } from '../api/scan';

export function getRight({ x, width }: BoundingBox): number {
  return x + width;
}

export function getBottom({ y, height }: BoundingBox): number {
  return y + height;
}

export function getCenterX({ x, width }: BoundingBox): number {
  return x + width / 2;
}

export function getCenterY({ y, height }: BoundingBox): number {
  return y + height / 2;
}

/** Returns the smallest box that contains all of `boxes`, of which there is at least one. */
export function mergeBoxes(boxes: BoundingBox[]): BoundingBox {
  const x = Math.min(...boxes.map((box) => box.x));
  const y = Math.min(...boxes.map((box) => box.y));
  return {
    x,
    y,
    width: Math.max(...boxes.map(getRight)) - x,
    height: Math.max(...boxes.map(getBottom)) - y,
  };
}

/** Returns the distance between the nearest edges; 0 for boxes that overlap. */
export function getBoxDistance(first: BoundingBox, second: BoundingBox): number {
  const gapX = Math.max(0, first.x - getRight(second), second.x - getRight(first));
  const gapY = Math.max(0, first.y - getBottom(second), second.y - getBottom(first));
  return Math.sqrt(gapX ** 2 + gapY ** 2);
}

/** Returns whether the vertical centre of `box` is between the top and the bottom of `line`. */
export function isOnLine(box: BoundingBox, line: BoundingBox): boolean {
  return getCenterY(box) > line.y && getCenterY(box) < getBottom(line);
}

/** Returns the smaller height divided by the larger one. */
export function getHeightRatio(first: BoundingBox, second: BoundingBox): number {
  return Math.min(first.height, second.height) / Math.max(first.height, second.height);
}

export function containsCenter(outer: BoundingBox, inner: BoundingBox): boolean {
  return (
    isOnLine(inner, outer) && getCenterX(inner) > outer.x && getCenterX(inner) < getRight(outer)
  );
}
