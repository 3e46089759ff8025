import closeWithGrace from 'close-with-grace';
import type { FastifyInstance } from 'fastify';

import { SCAN_TIMEOUT_MS } from '@core/api/scan';

import type { Config } from './config';

/** Serves until a termination signal or an uncaught error, then drains open requests and exits. */
export async function startListening(
  server: FastifyInstance,
  config: Pick<Config, 'HOST' | 'PORT'>
): Promise<void> {
  closeWithGrace({ delay: SCAN_TIMEOUT_MS, logger: server.log }, async ({ err, signal }) => {
    if (err) server.log.fatal({ err }, 'Shutting down after an uncaught error');
    else server.log.info({ signal }, 'Shutting down');
    await server.close();
  });
  await server.listen({ host: config.HOST, port: config.PORT });
}
