import { CameraView } from 'expo-camera';

const PORTRAIT_VIDEO = { aspectRatio: 9 / 16, height: 1280 };

/** Gives a webcam two traits of a phone's camera: portrait frames, and pictures with `release`. */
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
      const picture = await takePictureAsync.call(this, { imageType: 'jpg' });
      return { ...picture, release: () => {} };
    },
  });
}
