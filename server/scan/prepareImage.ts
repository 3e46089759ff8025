import { ApiError } from '../ApiError';
import { readImageSize } from './readImageSize';
import { resizeImage } from './resizeImage';
import { MAX_PIXEL_COUNT } from './uploadLimits';

/** Above the app's 1600 x 1600, so its photos reach the extractor without being re-encoded. */
const MAX_EXTRACTOR_PIXEL_COUNT = 4_000_000;
const THUMBNAIL_SIDE_LENGTH = 64;

/** Validates an uploaded `image`, and downscales a large one so that it is decoded only once. */
export async function prepareImage(image: Buffer, signal: AbortSignal): Promise<Buffer> {
  const { width, height } = await readImageSize(image);
  if (width * height > MAX_PIXEL_COUNT) {
    const message = `The image has ${width}x${height} pixels; the limit is ${MAX_PIXEL_COUNT}`;
    throw new ApiError('image_too_large', message);
  }

  const scale = Math.sqrt(MAX_EXTRACTOR_PIXEL_COUNT / (width * height));
  if (scale < 1) return resizeImage(image, Math.floor(Math.max(width, height) * scale), signal);

  // Only decoding reveals truncation. A thumbnail refuses the file without waiting for a worker.
  await resizeImage(image, THUMBNAIL_SIDE_LENGTH, signal);
  return image;
}
