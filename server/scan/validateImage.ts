import sharp from 'sharp';

import { resizeImage } from './resizeImage';
import { MAX_PIXEL_COUNT } from './uploadLimits';
import { ApiError } from '../ApiError';

const SIGNATURE_BYTE_COUNT = 12;
const FILE_SIGNATURES = { jpeg: /^\xff\xd8\xff/, png: /^\x89PNG/, webp: /^RIFF.{4}WEBP/s };
const THUMBNAIL_SIDE_LENGTH = 64;

/** Throws an ApiError unless `image` is a complete JPEG, PNG or WebP file within the pixel limit. */
export async function validateImage(image: Buffer, signal: AbortSignal): Promise<void> {
  // Checked before sharp, so that uploads never reach its SVG, TIFF or HEIF parsers.
  const signature = image.toString('latin1', 0, SIGNATURE_BYTE_COUNT);
  if (!Object.values(FILE_SIGNATURES).some((pattern) => pattern.test(signature))) {
    throw new ApiError('unsupported_image', 'The image is not a JPEG, PNG or WebP file');
  }

  const { width, height } = await sharp(image, { limitInputPixels: false })
    .metadata()
    .catch((error: unknown) => {
      throw new ApiError('unsupported_image', 'The image header is corrupt', { cause: error });
    });
  if (width * height > MAX_PIXEL_COUNT) {
    const message = `The image has ${width}x${height} pixels; the limit is ${MAX_PIXEL_COUNT}`;
    throw new ApiError('image_too_large', message);
  }

  // Only decoding reveals truncation. A thumbnail refuses the file without waiting for a worker.
  await resizeImage(image, THUMBNAIL_SIDE_LENGTH, signal);
}
