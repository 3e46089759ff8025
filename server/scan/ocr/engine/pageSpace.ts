import type { BoundingBox } from '@core/api/scan';

import { type Region, rotatePoint } from './geometry';

/** Page space is the photo rotated by `-pageAngle`. The width of `region` must run along it. */
export function mapToPage({ center, width, height }: Region, pageAngle: number): BoundingBox {
  const { x, y } = rotatePoint(center, -pageAngle);
  return { x: x - width / 2, y: y - height / 2, width, height };
}

export function mapToPhoto({ x, y, width, height }: BoundingBox, pageAngle: number): Region {
  const center = rotatePoint({ x: x + width / 2, y: y + height / 2 }, pageAngle);
  return { center, width, height, angle: pageAngle };
}
