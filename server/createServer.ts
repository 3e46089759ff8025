import etag from '@fastify/etag';
import type { FastifyInstance } from 'fastify';

import { createHttpServer, type HttpServerOptions } from './http/createHttpServer';
import type { RateProvider } from './rate/RateProvider';
import { registerHistoryRoute } from './rate/registerHistoryRoute';
import { registerRatesRoute } from './rate/registerRatesRoute';
import { syncRates } from './rate/sync/syncRates';
import { registerHealthRoute } from './registerHealthRoute';
import type { ScanDependencies } from './scan/processScan';
import { registerScanRoute, type ScanRouteOptions } from './scan/registerScanRoute';
import { deleteExpiredScanUsage } from './scan/scanUsage';
import { registerHourlyTask } from './task/registerHourlyTask';

interface ServerDependencies extends ScanDependencies {
  rateProvider: RateProvider;
}

export type ServerOptions = HttpServerOptions & ScanRouteOptions;

/** The server owns `database` and `scanExtractor`: closing it closes both. */
export async function createServer(
  { database, rateProvider, scanExtractor }: ServerDependencies,
  options: ServerOptions = {}
): Promise<FastifyInstance> {
  const server = createHttpServer(options);

  // The pool replaces a lost idle connection, but an unhandled event would end the process.
  database.$client.on('error', (error) => {
    server.log.warn({ err: error }, 'An idle database connection was lost');
  });
  // onClose hooks run in reverse order, so the tasks below stop first.
  server.addHook('onClose', async () => {
    await Promise.all([scanExtractor.close(), database.$client.end()]);
  });

  registerHourlyTask(server, 'syncRates', (signal) => syncRates(database, rateProvider, signal));
  registerHourlyTask(server, 'deleteExpiredScanUsage', () => deleteExpiredScanUsage(database));

  await server.register(etag);
  registerHealthRoute(server, database);
  registerRatesRoute(server, database);
  registerHistoryRoute(server, database);
  await registerScanRoute(server, { database, scanExtractor }, options);
  return server;
}
