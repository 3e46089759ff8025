import sharp from 'sharp';

import { ApiError } from '../../../ApiError';
import type { RgbImage } from '../OcrPage';
import { MAX_PHOTO_PIXEL_COUNT } from './engineSettings';
import type { Size } from './geometry';

interface DecodedPhoto extends RgbImage {
  /** The size after EXIF rotation and before any downscaling. */
  originalSize: Size;
}

export async function decodePhoto(file: Uint8Array): Promise<DecodedPhoto> {
  try {
    const decoder = sharp(file, { autoOrient: true, failOn: 'error' });
    const { autoOrient: originalSize } = await decoder.metadata();
    const scale = Math.sqrt(MAX_PHOTO_PIXEL_COUNT / (originalSize.width * originalSize.height));
    const { data, info } = await decoder
      .resize({ width: Math.ceil(originalSize.width * scale), withoutEnlargement: true })
      .flatten({ background: 'white' })
      .toColourspace('srgb')
      .raw()
      .toBuffer({ resolveWithObject: true });
    return { data, width: info.width, height: info.height, originalSize };
  } catch (cause) {
    throw new ApiError('unsupported_image', 'The image data is truncated or corrupt', { cause });
  }
}
