import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

const PULSE = { minOpacity: 0.55, duration: 800 };

/** Pulses `children`, an outline of the loading content made of `SkeletonBlock`s. */
export function Skeleton({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);

  useEffect(() => {
    opacity.set(withRepeat(withTiming(PULSE.minOpacity, { duration: PULSE.duration }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={{ opacity }}>
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ className }: { className: string }): ReactNode {
  return <View className={`rounded-card bg-border ${className}`} />;
}
