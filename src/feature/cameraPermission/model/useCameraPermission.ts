import { useQuery, useQueryClient } from '@tanstack/react-query';
import { Camera, type PermissionStatus } from 'expo-camera';

const CAMERA_PERMISSION_QUERY_KEY = ['cameraPermission'];

interface CameraPermission {
  status: `${PermissionStatus}` | 'loading';
  /** False once only the system settings can grant the permission. */
  canAskAgain: boolean;
  /** Shows the system's prompt if it is needed, and returns whether the permission is granted. */
  requestPermission(): Promise<boolean>;
}

/** Reads the permission on mount and on each return to the foreground. It never prompts by itself. */
export function useCameraPermission(): CameraPermission {
  const queryClient = useQueryClient();
  const { data: permission, isPending } = useQuery({
    queryKey: CAMERA_PERMISSION_QUERY_KEY,
    queryFn: () => Camera.getCameraPermissionsAsync(),
  });

  async function requestPermission(): Promise<boolean> {
    const response = await Camera.requestCameraPermissionsAsync();
    queryClient.setQueryData(CAMERA_PERMISSION_QUERY_KEY, response);
    return response.granted;
  }

  return {
    status: isPending ? 'loading' : (permission?.status ?? 'undetermined'),
    canAskAgain: permission?.canAskAgain ?? true,
    requestPermission,
  };
}
