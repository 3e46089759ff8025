import { CameraView } from 'expo-camera';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

interface CameraPreviewProps {
  zoom: number;
  isTorchOn: boolean;
  /** Receives the camera once it can capture, and `null` when it closes. Must be stable. */
  onCameraChange(camera: CameraView | null): void;
  onStart(): void;
  onError(error: unknown): void;
}

export function CameraPreview({
  zoom,
  isTorchOn,
  onCameraChange,
  onStart,
  onError,
}: CameraPreviewProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);
  useEffect(() => () => onCameraChange(null), [onCameraChange]);

  function handleCameraReady(): void {
    onCameraChange(cameraRef.current);
    onStart();
  }

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      pictureSize="1280x720"
      animateShutter={false}
      zoom={zoom}
      enableTorch={isTorchOn}
      onCameraReady={handleCameraReady}
      onMountError={({ message }) => onError(new Error(message))}
    />
  );
}
