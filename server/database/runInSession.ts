import { drizzle } from 'drizzle-orm/node-postgres';
import { Client, type ClientConfig } from 'pg';

import { createConnectionError } from './createConnectionError';
import type { QueryExecutor } from './Database';

export const CONNECTION_TIMEOUT_MS = 5000;

/** Runs `operation` on a connection of its own. Closing it releases its advisory locks. */
export async function runInSession<Result>(
  config: ClientConfig,
  operation: (session: QueryExecutor) => Promise<Result>
): Promise<Result> {
  const client = new Client({ connectionTimeoutMillis: CONNECTION_TIMEOUT_MS, ...config });
  await client.connect().catch((error) => {
    throw createConnectionError(client, error);
  });

  // pg reports a connection lost between queries as an event, and rejects each later query.
  let connectionError: Error | undefined;
  client.on('error', (error) => {
    connectionError ??= error;
  });

  try {
    return await operation(drizzle(client));
  } catch (error) {
    throw connectionError ?? error;
  } finally {
    await client.end();
  }
}
