import { Directory, File, Paths } from 'expo-file-system';

import { createId } from '~/shared/lib/createId';
import type { PhotoStore } from '~/shared/services';

function deleteFile(file: File): void {
  if (file.exists) file.delete();
}

export function createDevicePhotoStore(): PhotoStore {
  const photoDirectory = new Directory(Paths.document, 'photos');
  photoDirectory.create({ idempotent: true });

  return {
    async savePhoto(sourceUri) {
      const photoFile = new File(photoDirectory, `${createId()}.jpg`);
      await new File(sourceUri).copy(photoFile);
      return photoFile.name;
    },
    getPhotoUri(photoName) {
      const photoFile = new File(photoDirectory, photoName);
      return photoFile.exists ? photoFile.uri : null;
    },
    listPhotoNames: () => photoDirectory.list().map(({ name }) => name),
    deletePhoto: (photoName) => deleteFile(new File(photoDirectory, photoName)),
    deleteTemporaryFile: (uri) => deleteFile(new File(uri)),
  };
}
