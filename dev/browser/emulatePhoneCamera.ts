import { retry } from 'es-toolkit';
import { CameraView } from 'expo-camera';

const PORTRAIT_VIDEO = { aspectRatio: 9 / 16, height: 1280 };
/** In a browser `onCameraReady` fires before the video has its first frame. */
const CAPTURE_RETRY = { retries: 40, delay: 100 };

/** Gives a webcam the traits of a phone's camera: portrait frames, and pictures with `release`. */
export function emulatePhoneCamera(): void {
  // A page on plain HTTP has no camera API, except on localhost.
  if (!isSecureContext) return;

  const { getUserMedia } = MediaDevices.prototype;
  MediaDevices.prototype.getUserMedia = function () {
    return getUserMedia.call(this, { video: PORTRAIT_VIDEO });
  };

  const { takePictureAsync } = CameraView.prototype;
  Object.assign(CameraView.prototype, {
    async takePictureAsync(this: CameraView) {
      const picture = await retry(
        () => takePictureAsync.call(this, { imageType: 'jpg' }),
        CAPTURE_RETRY
      );
      return { ...picture, release: () => {} };
    },
  });
}
