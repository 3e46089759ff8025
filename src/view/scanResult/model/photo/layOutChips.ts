import { clamp } from 'es-toolkit';

import type { BoundingBox } from '@core/api/scan';
import { containsCenter, getBottom, getBoxDistance, getCenterY, getRight } from '@core/price/boxes';
import type { Size } from '~/shared/ui';

/** A printed price taller than this many chips cannot be covered, so its chip sits on a corner. */
const MAX_COVERED_HEIGHT_RATIO = 1.6;

export interface Chip {
  priceBox: BoundingBox;
  size: Size;
}

function getChipFrame({ priceBox, size }: Chip, bounds: BoundingBox): BoundingBox {
  const coversPrice = priceBox.height <= size.height * MAX_COVERED_HEIGHT_RATIO;
  const centerX = getRight(priceBox) - (coversPrice ? Math.min(priceBox.width, size.width) / 2 : 0);
  const centerY = coversPrice ? getCenterY(priceBox) : priceBox.y;
  return {
    ...size,
    x: clamp(centerX - size.width / 2, bounds.x, getRight(bounds) - size.width),
    y: clamp(centerY - size.height / 2, bounds.y, getBottom(bounds) - size.height),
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
