import { randomBytes } from 'node:crypto';

import { replaceDatabaseName } from './databaseAdmin';
import { readDevConfig } from './readDevConfig';

/** Returns the URL of a database that does not exist yet, on the server of DATABASE_URL. */
export function createTemporaryDatabaseUrl(): string {
  const databaseName = `pennyglass_test_${randomBytes(8).toString('hex')}`;
  return replaceDatabaseName(readDevConfig().DATABASE_URL, databaseName);
}
