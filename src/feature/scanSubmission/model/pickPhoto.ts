import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { PhotoStore } from '~/shared/services';

import { compressPhoto, type CompressedPhoto } from './compressPhoto';

export type PhotoSource = 'camera' | 'library';

async function compressPickedPhoto(
  photoStore: PhotoStore,
  { assets }: ImagePickerResult
): Promise<CompressedPhoto | null> {
  const cacheFileUri = assets?.[0]?.uri;
  if (!cacheFileUri) return null;

  try {
    return await compressPhoto(cacheFileUri);
  } finally {
    photoStore.deleteTemporaryFile(cacheFileUri);
  }
}

/** Opens the camera or the photo library. Returns `null` when the user cancels. */
export async function pickPhoto(
  photoStore: PhotoStore,
  source: PhotoSource
): Promise<CompressedPhoto | null> {
  const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  return compressPickedPhoto(photoStore, await launchPicker({ mediaTypes: ['images'] }));
}

/** Returns the photo of a picker that was open when Android destroyed the app's activity. */
export async function recoverPhoto(photoStore: PhotoStore): Promise<CompressedPhoto | null> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? compressPickedPhoto(photoStore, result) : null;
}
