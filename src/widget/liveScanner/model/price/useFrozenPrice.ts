import type { CameraView } from 'expo-camera';
import { useState } from 'react';

import { playHaptic } from '~/shared/lib/playHaptic';

import type { LivePrice } from './readLivePrice';

interface FrozenPrice {
  frozenPrice: LivePrice | null;
  freezePrice(price: LivePrice): void;
  resumeScanning(): void;
}

/** Holds a price, and the preview with it. */
export function useFrozenPrice(camera: CameraView | null): FrozenPrice {
  const [frozenPrice, setFrozenPrice] = useState<LivePrice | null>(null);

  function freezePrice(price: LivePrice): void {
    playHaptic();
    setFrozenPrice(price);
    void camera?.pausePreview();
  }

  function resumeScanning(): void {
    setFrozenPrice(null);
    void camera?.resumePreview();
  }

  return { frozenPrice, freezePrice, resumeScanning };
}
