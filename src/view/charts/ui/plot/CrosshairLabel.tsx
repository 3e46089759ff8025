import { clamp } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '~/shared/ui';

import type { PlotPoint } from '../../model/buildChartGeometry';
import { usePointFormatter } from '../../model/usePointFormatter';

/** At either end of the plot, the marker's line must meet the label inside its rounded corner. */
const MAX_OVERFLOW = 10;

interface CrosshairLabelProps {
  point: PlotPoint;
  plotWidth: number;
}

/** The rate and date of `point`, above the plot, where the finger does not cover them. */
export function CrosshairLabel({ point, plotWidth }: CrosshairLabelProps): ReactNode {
  const formatPoint = usePointFormatter();
  const [labelWidth, setLabelWidth] = useState(0);
  const { rate, date } = formatPoint(point);
  const translateX = clamp(
    point.x - labelWidth / 2,
    -MAX_OVERFLOW,
    plotWidth - labelWidth + MAX_OVERFLOW
  );
  return (
    <View
      onLayout={({ nativeEvent }) => setLabelWidth(nativeEvent.layout.width)}
      className="absolute bottom-full max-w-full flex-row flex-wrap gap-x-2 rounded-[10px] bg-foreground px-2.5 py-1"
      style={{ opacity: labelWidth > 0 ? 1 : 0, transform: [{ translateX }] }}>
      <Text variant="caption-strong" color="background" style={{ fontVariant: ['tabular-nums'] }}>
        {rate}
      </Text>
      <Text variant="caption" color="background" style={{ fontVariant: ['tabular-nums'] }}>
        {date}
      </Text>
    </View>
  );
}
