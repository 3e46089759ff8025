import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { TRANSITION } from '../theme';

const THUMB_TRAVEL = 20;

/** The track and thumb of a switch. The pressable parent carries the role and the state. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, TRANSITION) }],
  }));
  return (
    <View className="w-[50px] flex-row p-0.5">
      <View
        className={`absolute inset-0 rounded-full ${isOn ? 'bg-primary' : 'bg-foreground-secondary opacity-50'}`}
      />
      <Animated.View style={thumbStyle}>
        <View className="size-[26px] rounded-full bg-white" />
      </Animated.View>
    </View>
  );
}
