import { addCleanup } from '@test/server/addCleanup';

import { createTemporaryDatabaseUrl } from '../../../dev/backend/createTemporaryDatabaseUrl';
import { createDatabaseIfMissing, dropDatabase } from '../../../dev/backend/databaseAdmin';
import { connectDatabase } from '../connectDatabase';
import { dailyRates } from '../schema';

it('migrates an empty database when several instances start at once', async () => {
  const databaseUrl = createTemporaryDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  addCleanup(() => dropDatabase(databaseUrl));

  const databases = await Promise.all([1, 2, 3, 4].map(() => connectDatabase(databaseUrl)));
  addCleanup(() => Promise.all(databases.map((database) => database.$client.end())));

  expect(await databases[0].select().from(dailyRates)).toEqual([]);
});

it('names the remedy when the database does not exist', async () => {
  await expect(connectDatabase(createTemporaryDatabaseUrl())).rejects.toThrow(
    'Create the database, or correct its name in DATABASE_URL.'
  );
});
