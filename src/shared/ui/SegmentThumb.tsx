import type { ReactNode } from 'react';
import { View, type LayoutRectangle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { TRANSITION } from '../theme';

/** The pill that slides under the selected segment. */
export function SegmentThumb({ x, width }: Pick<LayoutRectangle, 'x' | 'width'>): ReactNode {
  const frameStyle = useAnimatedStyle(() => ({
    left: withTiming(x, TRANSITION),
    width: withTiming(width, TRANSITION),
  }));
  return (
    <Animated.View style={[{ position: 'absolute', top: 0, bottom: 0 }, frameStyle]}>
      <View className="my-1 flex-1 rounded-full bg-foreground" />
    </Animated.View>
  );
}
