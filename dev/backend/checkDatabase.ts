import { assertDatabaseReachable } from './assertDatabaseReachable';
import { readDevConfig } from './readDevConfig';
import { exitWithError } from '../../server/exitWithError';

async function checkDatabase(): Promise<void> {
  await assertDatabaseReachable(readDevConfig().DATABASE_URL);
}

checkDatabase().catch(exitWithError);
