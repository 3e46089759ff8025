import { clamp } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { Gesture, type PinchGesture } from 'react-native-gesture-handler';

// Values are on expo-camera's scale, where 1 is the device's maximum zoom.
/** About 1.5× on an iPhone, whose main camera cannot focus close up, and 1× on Android. */
const MIN_ZOOM = 0.08;
const BUTTON_ZOOM = 0.25;
const MAX_ZOOM = 0.6;

interface CameraZoom {
  zoom: number;
  isZoomedIn: boolean;
  pinchGesture: PinchGesture;
  toggleZoom(): void;
}

export function useCameraZoom(): CameraZoom {
  const [zoom, setZoom] = useState(MIN_ZOOM);
  const isZoomedIn = zoom > MIN_ZOOM;

  const pinchGesture = useMemo(
    () =>
      Gesture.Pinch()
        .withTestId('camera-zoom')
        .runOnJS(true)
        .onChange(({ scaleChange }) =>
          setZoom((currentZoom) => clamp(currentZoom * scaleChange, MIN_ZOOM, MAX_ZOOM))
        ),
    []
  );

  return {
    zoom,
    isZoomedIn,
    pinchGesture,
    toggleZoom: () => setZoom(isZoomedIn ? MIN_ZOOM : BUTTON_ZOOM),
  };
}
