import { clamp } from 'es-toolkit';

import type { BoundingBox } from '@core/api/scan';
import {
  containsCenter,
  getBottom,
  getBoxDistance,
  getCenterX,
  getCenterY,
  getRight,
} from '@core/price/boxes';
import type { Size } from '~/shared/ui';

const EDGE_MARGIN = 4;

export interface Chip {
  priceBox: BoundingBox;
  size: Size;
}

function getChipFrame({ priceBox, size }: Chip, bounds: BoundingBox): BoundingBox {
  // A chip would hide only some digits of a wider price, so it goes beside that price.
  const coversPrice = priceBox.width <= size.width;
  const x = coversPrice ? getCenterX(priceBox) - size.width / 2 : getRight(priceBox);
  const y = getCenterY(priceBox) - size.height / 2;
  return {
    ...size,
    x: clamp(x, bounds.x + EDGE_MARGIN, getRight(bounds) - size.width - EDGE_MARGIN),
    y: clamp(y, bounds.y, getBottom(bounds) - size.height),
  };
}

/** Positions the chips whose price is inside `bounds`, and omits each that would touch an earlier one. */
export function layOutChips<Value extends Chip>(
  chips: Value[],
  bounds: BoundingBox
): (Value & { frame: BoundingBox })[] {
  const positionedChips: (Value & { frame: BoundingBox })[] = [];
  for (const chip of chips.filter(({ priceBox }) => containsCenter(bounds, priceBox))) {
    const frame = getChipFrame(chip, bounds);
    const isClear = positionedChips.every((other) => getBoxDistance(frame, other.frame) > 0);
    if (isClear) positionedChips.push({ ...chip, frame });
  }
  return positionedChips;
}
