import type { ActionCrop } from 'expo-image-manipulator';

import type { Size } from '~/shared/ui';

import { getReticleBox } from './getReticleBox';

/** Points around the reticle that are read too, so that a digit on its edge is not cut off. */
const CROP_MARGIN = 20;

/** The preview is always in portrait, but the camera rotates the frames of a phone held sideways. */
function orientToFrame({ width, height }: Size, frameSize: Size): Size {
  return frameSize.width > frameSize.height ? { width: height, height: width } : { width, height };
}

/** Returns the pixels of a frame under the reticle. The frame covers the preview, centred. */
export function getReticleCrop(previewSize: Size, frameSize: Size): ActionCrop['crop'] {
  const preview = orientToFrame(previewSize, frameSize);
  const reticle = orientToFrame(getReticleBox(previewSize), frameSize);
  const scale = Math.max(preview.width / frameSize.width, preview.height / frameSize.height);

  const getCropLength = (dimension: keyof Size): number =>
    Math.min(frameSize[dimension], Math.round((reticle[dimension] + 2 * CROP_MARGIN) / scale));
  const width = getCropLength('width');
  const height = getCropLength('height');
  return {
    originX: Math.floor((frameSize.width - width) / 2),
    originY: Math.floor((frameSize.height - height) / 2),
    width,
    height,
  };
}
