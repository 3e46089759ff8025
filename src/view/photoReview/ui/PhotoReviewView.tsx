import { router, useFocusEffect } from 'expo-router';
import { useCallback, useEffect, type ReactNode } from 'react';

import { clearPendingPhoto, usePendingPhoto } from '~/feature/scanSubmission';
import { useServices } from '~/shared/services';

import { PhotoReview } from './PhotoReview';

export function PhotoReviewView(): ReactNode {
  const { photoStore } = useServices();
  const photo = usePendingPhoto((state) => state.photo);

  useEffect(() => () => clearPendingPhoto(photoStore), [photoStore]);
  // A deep link opens this route without a photo.
  useFocusEffect(
    useCallback(() => {
      if (!photo) router.dismissTo('/scan');
    }, [photo])
  );

  return photo && <PhotoReview key={photo.scanId} photo={photo} />;
}
