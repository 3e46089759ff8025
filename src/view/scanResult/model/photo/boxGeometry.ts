import type { ViewStyle } from 'react-native';

import type { BoundingBox } from '@core/api/scan';
import type { Size } from '~/shared/ui';

/** Converts `box` from fractions of the photo to points of a photo drawn at `photoSize`. */
export function scaleBox(box: BoundingBox, photoSize: Size): BoundingBox {
  return {
    x: box.x * photoSize.width,
    y: box.y * photoSize.height,
    width: box.width * photoSize.width,
    height: box.height * photoSize.height,
  };
}

export function getBoxStyle({ x, y, width, height }: BoundingBox): ViewStyle {
  return { position: 'absolute', left: x, top: y, width, height };
}
