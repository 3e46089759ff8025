import { clamp, compact } from 'es-toolkit';

import type { BoundingBox } from '@core/api/scan';
import { getCenterY, mergeBoxes } from '@core/price/boxes';
import type { ScanItem } from '~/entity/scan';
import type { Size } from '~/shared/ui';

import { scaleBox } from './boxGeometry';

const FIRST_PRICE_MARGIN = 24;

/** Returns the full-width band of the photo that is centred on the items and holds the first price. */
export function getPreviewRegion(items: ScanItem[], photoSize: Size, height: number): BoundingBox {
  const boxes = items
    .flatMap((item) => compact([item.priceBoundingBox, item.labelBoundingBox]))
    .map((box) => scaleBox(box, photoSize));
  const [firstBox = { x: 0, y: 0, ...photoSize }] = boxes;
  const maxShift = Math.max(0, (height - firstBox.height) / 2 - FIRST_PRICE_MARGIN);
  const centerY = clamp(
    getCenterY(mergeBoxes([firstBox, ...boxes])),
    getCenterY(firstBox) - maxShift,
    getCenterY(firstBox) + maxShift
  );
  const y = clamp(centerY - height / 2, 0, photoSize.height - height);
  return { x: 0, y, width: photoSize.width, height };
}
