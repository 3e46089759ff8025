import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

const MAX_SIDE_LENGTH = 1600;
const SAVE_OPTIONS = { format: SaveFormat.JPEG, compress: 0.7, base64: true };

export interface CompressedPhoto {
  uri: string;
  aspectRatio: number;
  base64: string;
}

/** Writes the image at `sourceUri` to a cache file as an upright JPEG, without enlarging it. */
export async function compressPhoto(sourceUri: string): Promise<CompressedPhoto> {
  const context = ImageManipulator.manipulate(sourceUri);
  let original: ImageRef | undefined;
  let resized: ImageRef | undefined;
  try {
    // The picker reports a size of 0 for some files, so the decoded image is measured.
    original = await context.renderAsync();
    const longestSide = original.width >= original.height ? 'width' : 'height';
    if (original[longestSide] > MAX_SIDE_LENGTH) context.resize({ [longestSide]: MAX_SIDE_LENGTH });

    resized = await context.renderAsync();
    const { uri, width, height, base64 = '' } = await resized.saveAsync(SAVE_OPTIONS);
    return { uri, aspectRatio: width / height, base64 };
  } finally {
    for (const sharedObject of [resized, original, context]) sharedObject?.release();
  }
}
