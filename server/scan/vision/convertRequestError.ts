import { APIError } from 'openai';

import { ApiError } from '../../ApiError';

const OVERLOAD_STATUS_CODES = [429, 503];

export function convertRequestError(error: unknown): ApiError {
  const status: number | undefined = error instanceof APIError ? error.status : undefined;
  if (status === undefined) {
    return new ApiError('server_busy', 'The vision model is unreachable', { cause: error });
  }
  // An error body can echo the photo or the API key, so `error` is not kept as the logged cause.
  const code = OVERLOAD_STATUS_CODES.includes(status) ? 'server_busy' : 'internal_error';
  return new ApiError(code, `The vision model answered status=${status}`);
}
