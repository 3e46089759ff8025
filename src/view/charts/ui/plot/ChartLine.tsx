import type { ReactNode } from 'react';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { useThemeColors } from '~/shared/theme';

import type { ChartGeometry } from '../../model/buildChartGeometry';

const DOT_RADIUS = 3.5;
const HALO_RADIUS = 7;
const STROKE_WIDTHS = { regular: 2, dense: 1.5 };

export function ChartLine({ geometry }: { geometry: ChartGeometry }): ReactNode {
  const { primary, border } = useThemeColors();
  const { width, height, points, latestPoint } = geometry;
  // The canvas extends past both sides of the plot, so that it does not clip the last point's halo.
  const canvasWidth = width + 2 * HALO_RADIUS;
  return (
    <Svg
      width={canvasWidth}
      height={height}
      viewBox={`${-HALO_RADIUS} 0 ${canvasWidth} ${height}`}
      style={{ position: 'absolute', left: -HALO_RADIUS }}>
      <Defs>
        <LinearGradient id="areaGradient" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={primary} stopOpacity={0.3} />
          <Stop offset="1" stopColor={primary} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={geometry.gridPath} fill="none" stroke={border} strokeOpacity={0.7} />
      <Path d={geometry.areaPath} fill="url(#areaGradient)" />
      <Path d={geometry.gapPath} fill="none" stroke={primary} strokeDasharray="3 4" />
      <Path
        d={geometry.linePath}
        fill="none"
        stroke={primary}
        strokeWidth={points.length > width ? STROKE_WIDTHS.dense : STROKE_WIDTHS.regular}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={latestPoint.x} cy={latestPoint.y} r={HALO_RADIUS} fill={primary} opacity={0.2} />
      <Circle cx={latestPoint.x} cy={latestPoint.y} r={DOT_RADIUS} fill={primary} />
    </Svg>
  );
}
