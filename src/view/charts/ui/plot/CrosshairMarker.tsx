import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import { useThemeColors } from '~/shared/theme';

import { PLOT_INSET, type PlotPoint } from '../../model/buildChartGeometry';

const CENTER_X = 8;

interface CrosshairMarkerProps {
  point: PlotPoint;
  plotHeight: number;
}

export function CrosshairMarker({ point, plotHeight }: CrosshairMarkerProps): ReactNode {
  const colors = useThemeColors();
  return (
    <View className="absolute" style={{ transform: [{ translateX: point.x - CENTER_X }] }}>
      <Svg width={2 * CENTER_X} height={plotHeight}>
        <Line
          x1={CENTER_X}
          x2={CENTER_X}
          y1={0}
          y2={plotHeight - PLOT_INSET}
          stroke={colors['foreground-secondary']}
          strokeDasharray="3 4"
        />
        <Circle
          cx={CENTER_X}
          cy={point.y}
          r={6}
          fill={colors.primary}
          stroke={colors.surface}
          strokeWidth={2.5}
        />
      </Svg>
    </View>
  );
}
