import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { Pool } from 'pg';

export type Database = NodePgDatabase & { $client: Pool };

/** The pool or a single connection. */
export type QueryExecutor = NodePgDatabase;
