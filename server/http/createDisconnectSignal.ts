import { finished } from 'node:stream';

import type { FastifyReply } from 'fastify';

import { ApiError } from '../ApiError';

/**
 * Returns a signal that aborts when the client disconnects before `reply` is sent. Fastify's
 * `request.signal` follows the request stream, which closes as soon as the body has been read.
 */
export function createDisconnectSignal(reply: FastifyReply): AbortSignal {
  const controller = new AbortController();
  finished(reply.raw, () => {
    controller.abort(new ApiError('invalid_request', 'The client closed the connection'));
  });
  return controller.signal;
}
