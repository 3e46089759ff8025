import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TipOverlay } from './TipOverlay';
import { useTipSequence } from '../model/useTipSequence';

/** Draws the first-run tips over `children`, which screen readers skip meanwhile. */
export function TipsHost({ children }: { children: ReactNode }): ReactNode {
  const tip = useTipSequence();
  return (
    <View className="flex-1">
      <View aria-hidden={tip !== null} collapsable={false} className="flex-1">
        {children}
      </View>
      {tip && <TipOverlay tip={tip} />}
    </View>
  );
}
