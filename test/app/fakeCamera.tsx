import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

function createInitialState() {
  return {
    permissionStatus: 'granted',
    /** The status that the user chooses in the system's prompt. */
    promptResult: 'granted',
    /** Set to make each `CameraView` fail to start. */
    mountError: null,
    takePictureAsync: jest.fn(async () => ({ width: 720, height: 1280, release: jest.fn() })),
    pausePreview: jest.fn(async () => {}),
    resumePreview: jest.fn(async () => {}),
  };
}

/** Controls the stand-in for expo-camera. It is reset before each test. */
export const fakeCamera = createInitialState();

export function resetFakeCamera() {
  Object.assign(fakeCamera, createInitialState());
}

async function getCameraPermissionsAsync() {
  const status = fakeCamera.permissionStatus;
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
}

async function requestCameraPermissionsAsync() {
  if (fakeCamera.permissionStatus === 'undetermined') {
    fakeCamera.permissionStatus = fakeCamera.promptResult;
  }
  return getCameraPermissionsAsync();
}

function CameraView({ ref, onCameraReady, onMountError, ...props }) {
  const reportStart = useEffectEvent(() =>
    fakeCamera.mountError ? onMountError(fakeCamera.mountError) : onCameraReady()
  );
  useImperativeHandle(ref, () => ({ ...fakeCamera }), []);
  useEffect(() => void reportStart(), []);
  return <View testID="camera-preview" {...props} />;
}

export const fakeCameraModule = {
  Camera: { getCameraPermissionsAsync, requestCameraPermissionsAsync },
  CameraView,
};
