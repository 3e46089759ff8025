import { sql } from 'drizzle-orm';

import { executeAdminQuery } from './databaseAdmin';

const HINTS = [
  'DATABASE_URL is read from the environment or from .env (see .env.example).',
  'To try the app without a database, run `npm run dev:fake`.',
];

export async function assertDatabaseReachable(databaseUrl: string): Promise<void> {
  await executeAdminQuery(databaseUrl, sql`select 1`).catch((error: Error) => {
    throw new Error([error.message, ...HINTS].join('\n'));
  });
}
