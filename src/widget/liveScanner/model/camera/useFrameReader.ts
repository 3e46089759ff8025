import { limitAsync, withTimeout } from 'es-toolkit';
import type { CameraView } from 'expo-camera';
import { useMemo } from 'react';

import type { TextBlock } from '@core/price/textBlock';
import { useServices, type AppServices, type OcrScript } from '~/shared/services';
import type { Size } from '~/shared/ui';

import { captureReticle } from './captureReticle';

const RECOGNITION_TIMEOUT_MS = 20_000;

interface FrameRequest {
  camera: CameraView;
  previewSize: Size;
  script: OcrScript;
}

async function readFrame(
  { ocrEngine, photoStore }: AppServices,
  { camera, previewSize, script }: FrameRequest
): Promise<TextBlock[]> {
  const uri = await captureReticle(camera, previewSize);
  try {
    return await withTimeout(() => ocrEngine.recognize({ uri, script }), RECOGNITION_TIMEOUT_MS);
  } finally {
    photoStore.deleteTemporaryFile(uri);
  }
}

/**
 * Returns a function that recognizes the text under the reticle. Its calls run serially, so a
 * restarted loop waits for the last frame of the previous one.
 */
export function useFrameReader(): (request: FrameRequest) => Promise<TextBlock[]> {
  const services = useServices();
  return useMemo(
    () => limitAsync((request: FrameRequest) => readFrame(services, request), 1),
    [services]
  );
}
