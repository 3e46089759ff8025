import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import { INSTALLATION_ID_HEADER, SCAN_TIMEOUT_MS } from '@core/api/scan';

import { createUploadLimiter } from './createUploadLimiter';
import { processScan, type ScanDependencies } from './processScan';
import { SCAN_ROUTE_OPTIONS } from './scanRouteOptions';
import { ApiError } from '../ApiError';
import { DEFAULT_SCAN_RATE_LIMIT_PER_MINUTE } from '../config';
import { createDisconnectSignal } from '../http/createDisconnectSignal';
import { runWithTimeout } from '../runWithTimeout';

/** Lets the reply reach the app before the app's own timeout. */
const RESPONSE_MARGIN_MS = 3000;

export interface ScanRouteOptions {
  scanRateLimitPerMinute?: number;
  /** Measured from the request's headers, so it includes the upload. */
  scanTimeoutMs?: number;
}

export async function registerScanRoute(
  server: FastifyInstance,
  dependencies: ScanDependencies,
  {
    scanRateLimitPerMinute = DEFAULT_SCAN_RATE_LIMIT_PER_MINUTE,
    scanTimeoutMs = SCAN_TIMEOUT_MS - RESPONSE_MARGIN_MS,
  }: ScanRouteOptions
): Promise<void> {
  await server.register(rateLimit, {
    global: false,
    errorResponseBuilder: (_request, { max }) =>
      new ApiError('rate_limited', `The address has exceeded ${max} scans per minute`),
  });

  server.withTypeProvider<ZodTypeProvider>().post(
    '/scan',
    {
      ...SCAN_ROUTE_OPTIONS,
      config: { rateLimit: { max: scanRateLimitPerMinute, timeWindow: '1 minute' } },
      preParsing: createUploadLimiter(),
    },
    ({ headers, body }, reply) => {
      const timeoutOptions = {
        signal: createDisconnectSignal(reply),
        timeoutMs: Math.max(scanTimeoutMs - reply.elapsedTime, 0),
        timeoutError: new ApiError('scan_timeout', `The scan exceeded ${scanTimeoutMs} ms`),
      };
      return runWithTimeout(timeoutOptions, (signal) =>
        processScan(dependencies, headers[INSTALLATION_ID_HEADER], body, signal)
      );
    }
  );
}
