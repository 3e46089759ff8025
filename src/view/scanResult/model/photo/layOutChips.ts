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
const PRICE_GAP = 2;
/** Nearer to another item's label, a chip would be read as that item's price. */
const MIN_LABEL_DISTANCE = 8;

interface Chip {
  priceBox: BoundingBox;
  labelBox?: BoundingBox | null;
  size: Size;
}

function isFrameFree(frame: BoundingBox, chip: Chip, allChips: Chip[]): boolean {
  const isNearLabel = (other: Chip): boolean =>
    other !== chip &&
    !!other.labelBox &&
    getBoxDistance(frame, other.labelBox) < MIN_LABEL_DISTANCE;
  return allChips.every(
    (other) => getBoxDistance(frame, other.priceBox) > 0 && !isNearLabel(other)
  );
}

/** A chip would hide only some digits of a wider price, so it goes to a free side of one. */
function getPreferredFrame(chip: Chip, allChips: Chip[], bounds: BoundingBox): BoundingBox {
  const { priceBox, size } = chip;
  const y = getCenterY(priceBox) - size.height / 2;
  const centeredFrame = { ...size, x: getCenterX(priceBox) - size.width / 2, y };
  if (priceBox.width <= size.width) return centeredFrame;

  const rightFrame = { ...size, x: getRight(priceBox) + PRICE_GAP, y };
  const leftFrame = { ...size, x: priceBox.x - PRICE_GAP - size.width, y };
  const topFrame = { ...rightFrame, y: priceBox.y - PRICE_GAP - size.height };
  // Above a price in small print, a chip would be read as part of the previous line.
  const frames =
    priceBox.height > size.height ? [rightFrame, topFrame, leftFrame] : [rightFrame, leftFrame];
  return (
    frames.find((frame) => isFrameFree(clampFrame(frame, bounds), chip, allChips)) ?? centeredFrame
  );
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
