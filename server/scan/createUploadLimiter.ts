import { Transform } from 'node:stream';

import type { preParsingAsyncHookHandler } from 'fastify';

import { MAX_BUFFERED_UPLOAD_BYTES } from './uploadLimits';
import { ApiError } from '../ApiError';

/**
 * Returns a hook that refuses an upload once the open requests hold MAX_BUFFERED_UPLOAD_BYTES.
 * It counts received bytes, not Content-Length, so a stalled upload reserves nothing.
 */
export function createUploadLimiter(): preParsingAsyncHookHandler {
  let totalByteCount = 0;

  return async (_request, reply, payload) => {
    let requestByteCount = 0;

    function releaseBytes(): void {
      totalByteCount -= requestByteCount;
      requestByteCount = 0;
    }

    const byteCounter = new Transform({
      transform(chunk: Buffer, _encoding, callback): void {
        if (totalByteCount + chunk.length > MAX_BUFFERED_UPLOAD_BYTES) {
          releaseBytes();
          callback(new ApiError('server_busy', 'Too many uploads are in progress'));
          return;
        }
        totalByteCount += chunk.length;
        requestByteCount += chunk.length;
        callback(null, chunk);
      },
    });

    reply.raw.once('close', () => {
      payload.unpipe(byteCounter).resume();
      byteCounter.destroy();
      releaseBytes();
    });
    return payload.pipe(byteCounter);
  };
}
