import { createStore, del, entries, set } from 'idb-keyval';

import { createId } from '~/shared/lib/createId';
import type { PhotoStore } from '~/shared/services';

/** Keeps photos in IndexedDB and serves them through object URLs. */
export async function createBrowserPhotoStore(): Promise<PhotoStore> {
  const blobStore = createStore('pennyglass-photos', 'photos');
  const storedPhotos = await entries<string, Blob>(blobStore);
  const urisByName = new Map(storedPhotos.map(([name, blob]) => [name, URL.createObjectURL(blob)]));

  return {
    async savePhoto(sourceUri) {
      const photoName = `${createId()}.jpg`;
      const blob = await (await fetch(sourceUri)).blob();
      await set(photoName, blob, blobStore);
      urisByName.set(photoName, URL.createObjectURL(blob));
      return photoName;
    },
    getPhotoUri: (photoName) => urisByName.get(photoName) ?? null,
    listPhotoNames: () => [...urisByName.keys()],
    deletePhoto(photoName) {
      urisByName.delete(photoName);
      void del(photoName, blobStore);
    },
    deleteTemporaryFile: (uri) => URL.revokeObjectURL(uri),
  };
}
