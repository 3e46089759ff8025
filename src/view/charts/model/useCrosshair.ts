import { minBy, throttle } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

import { playHaptic } from '~/shared/lib/playHaptic';

import type { PlotPoint } from './buildChartGeometry';

const DRAG_THRESHOLD = 6;
const HOLD_DURATION_MS = 150;
/** A long range has several points per pixel, whose haptic steps would merge into a vibration. */
const HAPTIC_INTERVAL_MS = 60;

const playStepHaptic = throttle(playHaptic, HAPTIC_INTERVAL_MS, { edges: ['leading'] });

interface Crosshair {
  gesture: ComposedGesture;
  selectedPoint: PlotPoint | undefined;
}

/** Selects the point under a finger that holds or drags horizontally. A vertical drag scrolls. */
export function useCrosshair(points: PlotPoint[]): Crosshair {
  const [selectedDate, setSelectedDate] = useState<string>();

  const gesture = useMemo(() => {
    function selectNearestPoint({ x }: { x: number }): void {
      setSelectedDate(minBy(points, (point) => Math.abs(point.x - x))?.date);
    }

    const drag = Gesture.Pan()
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD]);
    const hold = Gesture.Pan().activateAfterLongPress(HOLD_DURATION_MS);
    for (const pan of [drag, hold]) {
      pan
        .runOnJS(true)
        .onStart(selectNearestPoint)
        .onUpdate(selectNearestPoint)
        .onEnd(() => setSelectedDate(undefined));
    }
    return Gesture.Race(drag, hold);
  }, [points]);

  useEffect(() => {
    if (selectedDate) playStepHaptic();
  }, [selectedDate]);

  return { gesture, selectedPoint: points.find(({ date }) => date === selectedDate) };
}
