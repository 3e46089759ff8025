import { router } from 'expo-router';
import { useEffect } from 'react';

import { logError } from '~/shared/lib/logError';
import { useServices, type PhotoStore } from '~/shared/services';

import { replacePendingPhoto } from './pendingPhoto';
import { recoverPhoto } from './pickPhoto';

async function reviewRecoveredPhoto(photoStore: PhotoStore): Promise<void> {
  const photo = await recoverPhoto(photoStore);
  if (!photo) return;

  replacePendingPhoto(photoStore, photo, 'camera');
  router.navigate('/photo-review');
}

/** At launch, continues a capture that Android interrupted to free memory for the camera. */
export function usePhotoRecovery(): void {
  const { photoStore } = useServices();
  useEffect(() => {
    reviewRecoveredPhoto(photoStore).catch((error) => logError('Photo recovery failed', error));
  }, [photoStore]);
}
