import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

import type { PhotoStore } from '~/shared/services';

import { compressPhoto, type CompressedPhoto } from './compressPhoto';

export type PhotoSource = 'camera' | 'library';

/** Opens the camera or the photo library. Returns `null` when the user cancels. */
export async function pickPhoto(
  photoStore: PhotoStore,
  source: PhotoSource
): Promise<CompressedPhoto | null> {
  const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const { assets } = await launchPicker({ mediaTypes: ['images'] });
  const cacheFileUri = assets?.[0]?.uri;
  if (!cacheFileUri) return null;

  try {
    return await compressPhoto(cacheFileUri);
  } finally {
    photoStore.deleteTemporaryFile(cacheFileUri);
  }
}
