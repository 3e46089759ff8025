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

/** `source` is a file's URI or a camera's picture. */
function getSourceSize(source) {
  if (typeof source !== 'string') return source;
  const [, width, height] = /(\d+)x(\d+)/.exec(source).map(Number);
  return { width, height };
}

export const ImageManipulator = {
  manipulate(source) {
    let { width, height } = getSourceSize(source);
    let scale = 1;
    return {
      release() {},
      crop(rectangle) {
        ({ width, height } = rectangle);
        return this;
      },
      resize(size) {
        scale = size.width ? size.width / width : size.height / height;
        return this;
      },
      renderAsync: async () => createImageRef({ width: width * scale, height: height * scale }),
    };
  },
};
