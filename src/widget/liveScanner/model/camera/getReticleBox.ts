import type { BoundingBox } from '@core/api/scan';
import type { Size } from '~/shared/ui';

const WIDTH_RATIO = 0.82;
const HEIGHT_RATIO = 0.25;

/** Returns the reticle's position in the preview. `getReticleCrop` relies on its being centred. */
export function getReticleBox(previewSize: Size): BoundingBox {
  const width = previewSize.width * WIDTH_RATIO;
  const height = previewSize.height * HEIGHT_RATIO;
  return {
    x: (previewSize.width - width) / 2,
    y: (previewSize.height - height) / 2,
    width,
    height,
  };
}
