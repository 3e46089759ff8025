import path from 'node:path';

import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Pool } from 'pg';

import { ADVISORY_LOCK_KEYS } from './advisoryLockKeys';
import type { Database } from './Database';
import { CONNECTION_TIMEOUT_MS, runInSession } from './runInSession';

const QUERY_TIMEOUT_MS = 10_000;

/** Applies pending migrations, one instance at a time, and returns a connection pool. */
export async function connectDatabase(connectionString: string): Promise<Database> {
  await runInSession({ connectionString }, async (session) => {
    await session.execute(sql`select pg_advisory_lock(${ADVISORY_LOCK_KEYS.migration})`);
    await migrate(session, { migrationsFolder: path.join(__dirname, 'migrations') });
  });

  const pool = new Pool({
    connectionString,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  return drizzle(pool);
}
