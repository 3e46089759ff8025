import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { BoundingBox } from '@core/api/scan';
import { ScanBrackets } from '~/shared/ui';

/** A shadow that spreads past the screen's edges dims everything outside the reticle. */
const SCRIM_SHADOW = '0 0 0 800px rgba(0, 0, 0, 0.4)';

export function Reticle({ box, isFrozen }: { box: BoundingBox; isFrozen: boolean }): ReactNode {
  const { x, y, width, height } = box;
  return (
    <View
      className="absolute rounded-card"
      style={{ left: x, top: y, width, height, boxShadow: SCRIM_SHADOW }}>
      {isFrozen ? <View className="flex-1 rounded-card border-4 border-white" /> : <ScanBrackets />}
    </View>
  );
}
