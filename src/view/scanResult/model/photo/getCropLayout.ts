import type { BoundingBox } from '@core/api/scan';
import type { Size } from '~/shared/ui';

import { scaleBox } from './boxGeometry';

/** Added at both ends of the text, as a share of the line's thickness. */
const END_MARGIN_RATIO = 0.2;

/** The limits of a crop's short and long side, in points. A vertical name is taller than wide. */
export interface CropLimits {
  maxThickness: number;
  maxLength: number;
}

interface CropLayout {
  cropSize: Size;
  /** The frame of the whole photo, relative to the crop. */
  photoFrame: BoundingBox;
}

/** Returns `null` for a `box` without area. */
export function getCropLayout(
  box: BoundingBox,
  aspectRatio: number,
  { maxThickness, maxLength }: CropLimits
): CropLayout | null {
  const { x, y, width, height } = scaleBox(box, { width: aspectRatio, height: 1 });
  const thickness = Math.min(width, height);
  if (thickness <= 0) return null;

  const margin = thickness * END_MARGIN_RATIO;
  const [marginX, marginY] = width >= height ? [margin, 0] : [0, margin];
  const length = Math.max(width, height) + 2 * margin;
  const scale = Math.min(maxThickness / thickness, maxLength / length);
  return {
    cropSize: { width: (width + 2 * marginX) * scale, height: (height + 2 * marginY) * scale },
    photoFrame: {
      x: (marginX - x) * scale,
      y: (marginY - y) * scale,
      width: aspectRatio * scale,
      height: scale,
    },
  };
}
