import { useState } from 'react';

import { useSettings, useUpdateSettings } from '~/entity/settings';

import { TIP_IDS, type TipId } from './tips';
import { useAreTipsAllowed } from './useAllowTips';

export interface CurrentTip {
  id: TipId;
  showNextTip(): void;
  skipTips(): void;
}

/** Steps through the tips. Returns `null` while none is due. */
export function useTipSequence(): CurrentTip | null {
  const { tipsSeen } = useSettings();
  const updateSettings = useUpdateSettings();
  const areTipsAllowed = useAreTipsAllowed();
  const [tipIndex, setTipIndex] = useState(0);

  // Rewinds for Reset tips. If storing `tipsSeen` fails, the index past the end hides the overlay.
  if (tipsSeen && tipIndex > 0) setTipIndex(0);

  function showTip(index: number): void {
    setTipIndex(index);
    if (index === TIP_IDS.length) updateSettings({ tipsSeen: true });
  }

  const id = TIP_IDS[tipIndex];
  if (tipsSeen || !areTipsAllowed || !id) return null;
  return { id, showNextTip: () => showTip(tipIndex + 1), skipTips: () => showTip(TIP_IDS.length) };
}
