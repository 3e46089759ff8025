/** Stands in for expo-image-manipulator. A file's name holds its size, as in `photo-800x600.jpg`. */
export const SaveFormat = { JPEG: 'jpeg' };

function createImageRef({ width, height }) {
  return {
    width,
    height,
    release() {},
    async saveAsync({ compress }) {
      const description = `${width}x${height} at quality ${compress}`;
      return { uri: 'file:///cache/compressed.jpg', width, height, base64: btoa(description) };
    },
  };
}

export const ImageManipulator = {
  manipulate(uri) {
    const [, width, height] = /(\d+)x(\d+)/.exec(uri).map(Number);
    let scale = 1;
    return {
      release() {},
      resize(size) {
        scale = size.width ? size.width / width : size.height / height;
        return this;
      },
      renderAsync: async () => createImageRef({ width: width * scale, height: height * scale }),
    };
  },
};
