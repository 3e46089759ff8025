import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBack } from '~/shared/lib/useAndroidBack';

import { SpotlightScrim } from './SpotlightScrim';
import { TipArrow } from './TipArrow';
import { TipCard } from './TipCard';
import { getTipPlacement } from '../model/getTipPlacement';
import { useSpotlight } from '../model/useSpotlight';
import type { CurrentTip } from '../model/useTipSequence';

export function TipOverlay({ tip }: { tip: CurrentTip }): ReactNode {
  const insets = useSafeAreaInsets();
  const overlayRef = useRef<View>(null);
  const spotlight = useSpotlight(tip.id, overlayRef);
  const placement = spotlight && getTipPlacement(spotlight, insets);
  useAndroidBack(tip.skipTips);

  return (
    <View
      ref={overlayRef}
      role="dialog"
      aria-modal
      collapsable={false}
      className="absolute inset-0 justify-center">
      {spotlight && <SpotlightScrim spotlight={spotlight} />}
      <View className="py-3" style={placement?.cardStyle}>
        <TipCard tip={tip} />
        {placement && (
          <TipArrow centerX={placement.arrowCenterX} pointsUp={placement.isBelowSpotlight} />
        )}
      </View>
    </View>
  );
}
