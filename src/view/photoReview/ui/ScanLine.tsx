import { useEffect, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useThemeColors } from '~/shared/theme';

const SWEEP = { startPercent: 6, endPercent: 94, duration: 1600 };

/** A line that moves up and down its parent. Reanimated holds it still under Reduce Motion. */
export function ScanLine(): ReactNode {
  const { highlight } = useThemeColors();
  const topPercent = useSharedValue(SWEEP.startPercent);
  const positionStyle = useAnimatedStyle(() => ({ top: `${topPercent.get()}%` }));

  useEffect(() => {
    const sweep = withTiming(SWEEP.endPercent, { duration: SWEEP.duration });
    topPercent.set(withRepeat(sweep, -1, true));
  }, [topPercent]);

  return (
    <Animated.View
      style={[
        { position: 'absolute', left: 14, right: 14, height: 3, borderRadius: 2 },
        { backgroundColor: highlight, boxShadow: `0 0 16px 2px ${highlight}` },
        positionStyle,
      ]}
    />
  );
}
