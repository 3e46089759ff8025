import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { CrosshairLabel } from './CrosshairLabel';
import { CrosshairMarker } from './CrosshairMarker';
import type { ChartGeometry } from '../../model/buildChartGeometry';
import { useCrosshair } from '../../model/useCrosshair';

/** A layer with its own state and canvas, so that a moving finger does not redraw the line. */
export function Crosshair({ geometry }: { geometry: ChartGeometry }): ReactNode {
  const { gesture, selectedPoint } = useCrosshair(geometry.points);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} className="absolute inset-0">
        {selectedPoint && <CrosshairMarker point={selectedPoint} plotHeight={geometry.height} />}
        {selectedPoint && <CrosshairLabel point={selectedPoint} plotWidth={geometry.width} />}
      </View>
    </GestureDetector>
  );
}
