import { DrizzleQueryError } from 'drizzle-orm/errors';
import type { FastifyError } from 'fastify';

import { ApiError } from '../ApiError';

/** Only Fastify's messages about the request itself are passed on to the client. */
export function convertToApiError(error: FastifyError | ApiError, bodyLimit: number): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof DrizzleQueryError) {
    return new ApiError('server_busy', 'The database is unavailable');
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new ApiError('image_too_large', `The request body exceeds ${bodyLimit} bytes`);
  }
  if (error.statusCode && error.statusCode < 500) {
    return new ApiError('invalid_request', error.message);
  }
  return new ApiError('internal_error', 'The server failed to handle the request');
}
