import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useThemeColors } from '~/shared/theme';
import { Skeleton, SkeletonBlock } from '~/shared/ui';

const AREA_PATH = 'M0,70C12,70 14,42 26,42S40,58 50,58S66,10 80,10S92,24 100,24V100H0Z';

export function ChartSkeleton(): ReactNode {
  const colors = useThemeColors();
  return (
    <View className="grow justify-between gap-6">
      <SkeletonBlock className="h-[22px] w-40" />
      <Skeleton>
        <Svg width="100%" height={144} viewBox="0 0 100 100" preserveAspectRatio="none">
          <Path d={AREA_PATH} fill={colors['surface-subtle']} />
        </Svg>
        <View className="flex-row justify-around pb-1 pt-3">
          <SkeletonBlock className="h-3 w-9" />
          <SkeletonBlock className="h-3 w-9" />
          <SkeletonBlock className="h-3 w-9" />
        </View>
      </Skeleton>
    </View>
  );
}
