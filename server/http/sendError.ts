import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import type { ApiErrorCode } from '@core/api/errors';

import { convertToApiError } from './convertToApiError';

const RETRY_AFTER_SECONDS = 5;

const STATUS_CODES: Record<ApiErrorCode, number> = {
  invalid_request: 400,
  not_found: 404,
  image_too_large: 413,
  unsupported_image: 415,
  no_prices_found: 422,
  invalid_model_output: 422,
  daily_limit_reached: 429,
  rate_limited: 429,
  internal_error: 500,
  server_busy: 503,
  rates_unavailable: 503,
  scan_timeout: 504,
};

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message } = convertToApiError(error, request.routeOptions.bodyLimit);
  const statusCode = STATUS_CODES[code];

  if (statusCode >= 500) request.log.error({ code, err: error }, message);
  else request.log.info({ code }, message);

  // Fastify closes the connection after refusing a body, so a client that is still uploading gets
  // a reset instead of this reply. Discard the rest of the body, within `requestTimeout`.
  reply.removeHeader('connection');
  request.raw.resume();

  if (statusCode === 503) reply.header('retry-after', RETRY_AFTER_SECONDS);
  reply.code(statusCode).send({ code, message });
}
