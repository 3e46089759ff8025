import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';

import type { Database } from './database/Database';

/** The app tells this server from a Wi-Fi login page by `status`, so both replies have it. */
export function registerHealthRoute(server: FastifyInstance, database: Database): void {
  server.get('/health', { logLevel: 'warn' }, async (request, reply) => {
    reply.header('cache-control', 'no-store');
    try {
      await database.execute(sql`select 1`);
      return { status: 'ok' };
    } catch (error) {
      request.log.error({ err: error }, 'The health query failed');
      return reply.code(503).send({ status: 'database_unavailable' });
    }
  });
}
