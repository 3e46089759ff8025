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

interface Chip {
  priceBox: BoundingBox;
  size: Size;
}

/** A chip would hide only some digits of a wider price, so it goes to a free side of one. */
function getPreferredFrame(chip: Chip, allChips: Chip[], bounds: BoundingBox): BoundingBox {
  const { priceBox, size } = chip;
  const y = getCenterY(priceBox) - size.height / 2;
  const centeredFrame = { ...size, x: getCenterX(priceBox) - size.width / 2, y };
  if (priceBox.width <= size.width) return centeredFrame;

  const isFree = (frame: BoundingBox): boolean =>
    containsCenter(bounds, frame) &&
    allChips.every((other) => other === chip || getBoxDistance(frame, other.priceBox) > 0);
  const sideFrames = [getRight(priceBox), priceBox.x - size.width].map((x) => ({ ...size, x, y }));
  return sideFrames.find(isFree) ?? centeredFrame;
}

function clampFrame({ x, y, width, height }: BoundingBox, bounds: BoundingBox): BoundingBox {
  return {
    x: clamp(x, bounds.x + EDGE_MARGIN, getRight(bounds) - width - EDGE_MARGIN),
    y: clamp(y, bounds.y, getBottom(bounds) - height),
    width,
    height,
  };
}

/** Positions the chips whose price is inside `bounds`, and omits each that would touch an earlier one. */
export function layOutChips<Value extends Chip>(
  chips: Value[],
  bounds: BoundingBox
): (Value & { frame: BoundingBox })[] {
  const positionedChips: (Value & { frame: BoundingBox })[] = [];
  for (const chip of chips.filter(({ priceBox }) => containsCenter(bounds, priceBox))) {
    const frame = clampFrame(getPreferredFrame(chip, chips, bounds), bounds);
    const isClear = positionedChips.every((other) => getBoxDistance(frame, other.frame) > 0);
    if (isClear) positionedChips.push({ ...chip, frame });
  }
  return positionedChips;
}
