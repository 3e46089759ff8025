import { type SQL, sql } from 'drizzle-orm';
import type { QueryResult } from 'pg';

import { runInSession } from '../../server/database/runInSession';

const MAINTENANCE_DATABASE_NAME = 'postgres';

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs `query` on the server of `databaseUrl`, whose own database need not exist. */
export function executeAdminQuery(databaseUrl: string, query: SQL): Promise<QueryResult> {
  const connectionString = replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME);
  return runInSession({ connectionString }, (session) => session.execute(query));
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const existsQuery = sql`select 1 from pg_database where datname = ${name}`;
  const { rowCount } = await executeAdminQuery(databaseUrl, existsQuery);
  if (rowCount) return;

  const createQuery = sql`create database ${sql.identifier(name)}`;
  await executeAdminQuery(databaseUrl, createQuery).catch((error: Error) => {
    const remedy = 'Set DATABASE_URL to a login with the CREATEDB privilege.';
    throw new Error(`Cannot create database ${name} (${error.cause ?? error}). ${remedy}`);
  });
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = sql.identifier(getDatabaseName(databaseUrl));
  await executeAdminQuery(databaseUrl, sql`drop database if exists ${name} with (force)`);
}
