import type { CameraView } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useIsForeground } from '~/shared/lib/useIsForeground';
import type { Size } from '~/shared/ui';

import { CameraPreview } from './CameraPreview';
import { CameraSwitch } from './CameraSwitch';
import { PriceOverlay } from './PriceOverlay';
import { ViewfinderHeader } from './ViewfinderHeader';
import { useCameraZoom } from '../../model/camera/useCameraZoom';

interface ViewfinderProps {
  modeSelector: ReactNode;
  /** Called each time that the camera starts. */
  onStart(): void;
  onError(error: unknown): void;
}

export function Viewfinder({ modeSelector, onStart, onError }: ViewfinderProps): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const windowSize = useWindowDimensions();
  const [previewSize, setPreviewSize] = useState<Size>(windowSize);
  const [camera, setCamera] = useState<CameraView | null>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { zoom, isZoomedIn, pinchGesture, toggleZoom } = useCameraZoom();

  const header = (
    <ViewfinderHeader modeSelector={modeSelector}>
      <CameraSwitch
        icon="flash"
        label={t('live.torch')}
        isOn={isTorchOn}
        onPress={() => setIsTorchOn(!isTorchOn)}
      />
      <CameraSwitch icon="search" label={t('live.zoom')} isOn={isZoomedIn} onPress={toggleZoom} />
    </ViewfinderHeader>
  );
  return (
    <GestureDetector gesture={pinchGesture}>
      <View
        className="flex-1 overflow-hidden bg-background"
        onLayout={({ nativeEvent }) => setPreviewSize(nativeEvent.layout)}>
        {/* CameraView's `active` prop exists only on iOS, so unmounting is what stops the camera. */}
        {isFocused && isForeground && (
          <CameraPreview
            zoom={zoom}
            isTorchOn={isTorchOn}
            onCameraChange={setCamera}
            onStart={onStart}
            onError={onError}
          />
        )}
        <PriceOverlay header={header} camera={camera} previewSize={previewSize} onError={onError} />
      </View>
    </GestureDetector>
  );
}
