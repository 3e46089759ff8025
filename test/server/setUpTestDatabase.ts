import { createTemporaryDatabaseUrl } from '../../dev/backend/createTemporaryDatabaseUrl';
import { createDatabaseIfMissing, dropDatabase } from '../../dev/backend/databaseAdmin';
import { connectDatabase } from '../../server/database/connectDatabase';
import * as schema from '../../server/database/schema';

/** Gives a test file its own database, empty before each test, and returns its URL. */
export function setUpTestDatabase() {
  const databaseUrl = createTemporaryDatabaseUrl();

  beforeAll(() => createDatabaseIfMissing(databaseUrl));
  beforeEach(async () => {
    const database = await connectDatabase(databaseUrl);
    for (const table of Object.values(schema)) await database.delete(table);
    await database.$client.end();
  });
  afterAll(() => dropDatabase(databaseUrl));

  return databaseUrl;
}
