import Fastify, { type FastifyInstance, type FastifyLoggerOptions } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';

import { SCAN_TIMEOUT_MS } from '@core/api/scan';

import { ApiError } from '../ApiError';
import { disableKeepAliveOnClose } from './disableKeepAliveOnClose';
import { sendError } from './sendError';
import { serializeError } from './serializeError';

export interface HttpServerOptions {
  /** `true`, or the addresses and CIDR ranges of the proxies whose X-Forwarded-For is trusted. */
  trustProxy?: boolean | string[];
  logger?: Pick<FastifyLoggerOptions, 'level' | 'stream'>;
}

/** Returns a server without routes: JSON logs, zod validation and the contract's error format. */
export function createHttpServer({ trustProxy, logger }: HttpServerOptions = {}): FastifyInstance {
  const server = Fastify({
    trustProxy,
    logger: { ...logger, serializers: { err: serializeError } },
    requestTimeout: SCAN_TIMEOUT_MS,
    // Fastify's own 503 body is not in the contract's error format.
    return503OnClosing: false,
    frameworkErrors: sendError,
  });

  server.setValidatorCompiler(validatorCompiler);
  server.setErrorHandler(sendError);
  server.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'No route matches the method and path');
  });
  disableKeepAliveOnClose(server);
  return server;
}
