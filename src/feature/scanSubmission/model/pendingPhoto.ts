import { create } from 'zustand';

import { getScanDraft } from '~/entity/scan';
import { createId } from '~/shared/lib/createId';
import type { PhotoStore } from '~/shared/services';

import type { CompressedPhoto } from './compressPhoto';
import type { PhotoSource } from './pickPhoto';

/** The photo under review. */
export interface PendingPhoto extends CompressedPhoto {
  /** The id of the scan that a successful upload creates. */
  scanId: string;
}

interface PendingPhotoState {
  photo: PendingPhoto | null;
  /** What Retake opens. */
  lastSource: PhotoSource;
}

export const usePendingPhoto = create<PendingPhotoState>(() => ({
  photo: null,
  lastSource: 'camera',
}));

/** Ends the review, and deletes the photo's file unless a scan draft owns it by now. */
export function clearPendingPhoto(photoStore: PhotoStore): void {
  const { photo } = usePendingPhoto.getState();
  usePendingPhoto.setState({ photo: null });
  if (photo && !getScanDraft(photo.scanId)) photoStore.deleteTemporaryFile(photo.uri);
}

export function replacePendingPhoto(
  photoStore: PhotoStore,
  photo: CompressedPhoto,
  source: PhotoSource
): void {
  clearPendingPhoto(photoStore);
  usePendingPhoto.setState({ photo: { ...photo, scanId: createId() }, lastSource: source });
}
