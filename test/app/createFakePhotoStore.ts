/** A PhotoStore that keeps each photo's source URI in memory. */
export function createFakePhotoStore() {
  const urisByName = new Map();
  let photoCount = 0;
  return {
    async savePhoto(sourceUri) {
      const photoName = `photo-${++photoCount}.jpg`;
      urisByName.set(photoName, sourceUri);
      return photoName;
    },
    getPhotoUri: (photoName) => urisByName.get(photoName) ?? null,
    listPhotoNames: () => [...urisByName.keys()],
    deletePhoto: (photoName) => urisByName.delete(photoName),
    deleteTemporaryFile: jest.fn(),
  };
}
