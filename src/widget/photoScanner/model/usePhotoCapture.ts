import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useCameraPermission } from '~/feature/cameraPermission';
import { useRequestAccess } from '~/feature/featureGate';
import { pickPhoto, replacePendingPhoto, type PhotoSource } from '~/feature/scanSubmission';
import { useIsOnline } from '~/shared/lib/useIsOnline';
import { useServices } from '~/shared/services';
import { showToast } from '~/shared/ui';

interface PhotoCapture {
  /** The source of the capture in progress, otherwise `null`. */
  activeSource: PhotoSource | null;
  capturePhoto(source: PhotoSource): void;
}

/** Passes the quota gate, gets a photo for review, and then calls `onCapture`. */
export function usePhotoCapture(onCapture?: () => void): PhotoCapture {
  const { t } = useTranslation();
  const { photoStore } = useServices();
  const isOnline = useIsOnline();
  const requestAccess = useRequestAccess();
  const { status, canAskAgain, requestPermission } = useCameraPermission();

  async function requestCamera(): Promise<boolean> {
    if (status !== 'denied' || canAskAgain) return requestPermission();
    showToast({ message: t('scan.cameraDenied'), isError: true });
    return false;
  }

  async function capturePhoto(source: PhotoSource): Promise<void> {
    if (!isOnline) return showToast({ message: t('scan.offlineTitle'), isError: true });
    if (!(await requestAccess('aiScans'))) return;
    if (source === 'camera' && !(await requestCamera())) return;

    const photo = await pickPhoto(photoStore, source);
    if (!photo) return;
    replacePendingPhoto(photoStore, photo, source);
    onCapture?.();
  }

  const { mutate, isPending, variables } = useMutation({
    mutationFn: capturePhoto,
    onError: () => showToast({ message: t('scan.captureFailed'), isError: true }),
  });
  return { activeSource: isPending ? variables : null, capturePhoto: mutate };
}
