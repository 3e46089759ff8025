import { Mutex, withTimeout } from 'async-mutex';
import sharp from 'sharp';

import { ApiError } from '../ApiError';

const DECODER_QUEUE_TIMEOUT_MS = 5000;

// A progressive JPEG or an interlaced PNG is decoded whole: hundreds of MB at 40 megapixels.
// Images are therefore decoded one at a time, and libvips must not cache their decoders.
sharp.cache(false);
const decoderMutex = withTimeout(
  new Mutex(),
  DECODER_QUEUE_TIMEOUT_MS,
  new ApiError('server_busy', `The image decoder was busy for ${DECODER_QUEUE_TIMEOUT_MS} ms`)
);

/** Returns an upright sRGB JPEG without metadata, at most `maxSideLength` pixels on each side. */
export async function resizeImage(
  image: Buffer,
  maxSideLength: number,
  signal: AbortSignal
): Promise<Buffer> {
  return decoderMutex.runExclusive(async () => {
    signal.throwIfAborted();
    try {
      return await sharp(image, { autoOrient: true, failOn: 'error' })
        .resize(maxSideLength, maxSideLength, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .jpeg({ quality: 90 })
        .toBuffer();
    } catch (error) {
      throw new ApiError('unsupported_image', 'The image is truncated or corrupt', {
        cause: error,
      });
    }
  });
}
