import { withTimeout } from 'es-toolkit';
import type { CameraView } from 'expo-camera';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';

import type { Size } from '~/shared/ui';

import { getReticleCrop } from './getReticleCrop';

/** On Android `takePictureAsync` never settles when the camera closes during the capture. */
const CAPTURE_TIMEOUT_MS = 5000;
const SAVE_OPTIONS = { format: SaveFormat.JPEG, compress: 0.9 };

/** Writes the image under the reticle to a cache file, and returns its URI. */
export async function captureReticle(camera: CameraView, previewSize: Size): Promise<string> {
  const picture = await withTimeout(
    () => camera.takePictureAsync({ pictureRef: true, shutterSound: false }),
    CAPTURE_TIMEOUT_MS
  );
  let context: ImageManipulatorContext | undefined;
  let croppedImage: ImageRef | undefined;
  try {
    context = ImageManipulator.manipulate(picture);
    croppedImage = await context.crop(getReticleCrop(previewSize, picture)).renderAsync();
    const { uri } = await croppedImage.saveAsync(SAVE_OPTIONS);
    return uri;
  } finally {
    for (const sharedObject of [croppedImage, context, picture]) sharedObject?.release();
  }
}
