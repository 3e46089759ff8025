/** Keeps the photos of saved scans by name, because iOS moves the app's directory on update. */
export interface PhotoStore {
  /** Copies the file at `sourceUri` into the store and returns its photo name. */
  savePhoto(sourceUri: string): Promise<string>;
  /** Returns `null` when the file is missing. */
  getPhotoUri(photoName: string): string | null;
  listPhotoNames(): string[];
  deletePhoto(photoName: string): void;
  /** Deletes a cache file that the camera, the picker or the image manipulator wrote. */
  deleteTemporaryFile(uri: string): void;
}
