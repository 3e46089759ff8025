import type { CameraView } from 'expo-camera';
import { useEffect, useEffectEvent, useState } from 'react';

import type { TextBlock } from '@core/price/textBlock';
import type { Size } from '~/shared/ui';

import { addFramePrice, INITIAL_AGREEMENT } from './frameAgreement';
import { readLivePrice, type LivePrice } from './readLivePrice';
import { getOcrScript } from '../camera/getOcrScript';
import { runFrameLoop } from '../camera/runFrameLoop';
import { useFrameReader } from '../camera/useFrameReader';

export interface StablePriceOptions {
  /** `null` stops the loop. */
  camera: CameraView | null;
  previewSize: Size;
  sourceCode: string;
  onError(error: unknown): void;
}

/** Reads frames from `camera`, and returns the price on which they agree. */
export function useStablePrice({
  camera,
  previewSize,
  sourceCode,
  onError,
}: StablePriceOptions): LivePrice | null {
  const readFrame = useFrameReader();
  const [stablePrice, setStablePrice] = useState<LivePrice | null>(null);
  const readReticle = useEffectEvent((readyCamera: CameraView) =>
    readFrame({ camera: readyCamera, previewSize, script: getOcrScript(sourceCode) })
  );
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    if (!camera) return;

    let agreement = INITIAL_AGREEMENT;
    function addFrame(blocks: TextBlock[]): void {
      const previousPrice = agreement.stablePrice;
      agreement = addFramePrice(agreement, readLivePrice(blocks, sourceCode));
      if (agreement.stablePrice !== previousPrice) setStablePrice(agreement.stablePrice);
    }

    const abortController = new AbortController();
    runFrameLoop(() => readReticle(camera), addFrame, abortController.signal).catch(reportError);
    return () => {
      abortController.abort();
      setStablePrice(null);
    };
  }, [camera, sourceCode]);

  return stablePrice;
}
