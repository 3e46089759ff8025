import sharp from 'sharp';

import { ApiError } from '../ApiError';

const SIGNATURE_BYTE_COUNT = 12;
const FILE_SIGNATURES = { jpeg: /^\xff\xd8\xff/, png: /^\x89PNG/, webp: /^RIFF.{4}WEBP/s };

/** Reads the header of a JPEG, PNG or WebP file, and throws an ApiError for any other data. */
export async function readImageSize(image: Buffer): Promise<{ width: number; height: number }> {
  // Checked before sharp, so that uploads never reach its SVG, TIFF or HEIF parsers.
  const signature = image.toString('latin1', 0, SIGNATURE_BYTE_COUNT);
  if (!Object.values(FILE_SIGNATURES).some((pattern) => pattern.test(signature))) {
    throw new ApiError('unsupported_image', 'The image is not a JPEG, PNG or WebP file');
  }

  try {
    return await sharp(image, { limitInputPixels: false }).metadata();
  } catch (error) {
    throw new ApiError('unsupported_image', 'The image header is corrupt', { cause: error });
  }
}
