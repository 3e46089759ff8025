import { spawnScript } from '@test/server/spawnScript';
import { startDatabaseProxy } from '@test/server/startDatabaseProxy';
import { startLoginRefusingStub } from '@test/server/startLoginRefusingStub';

import { createTemporaryDatabaseUrl } from '../createTemporaryDatabaseUrl';

it('succeeds when PostgreSQL runs, although the database does not exist yet', async () => {
  const { exitCode } = spawnScript('dev/backend/checkDatabase.ts', {
    DATABASE_URL: createTemporaryDatabaseUrl(),
  });

  expect(await exitCode).toBe(0);
});

it('names DATABASE_URL and dev:fake when PostgreSQL is unreachable', async () => {
  const proxy = await startDatabaseProxy(createTemporaryDatabaseUrl());
  proxy.startOutage();

  const { exitCode, getOutput } = spawnScript('dev/backend/checkDatabase.ts', {
    DATABASE_URL: proxy.databaseUrl,
  });

  expect(await exitCode).toBe(1);
  expect(getOutput()).toMatch(/Start PostgreSQL, or set DATABASE_URL.*npm run dev:fake/s);
});

it.each(['dev/backend/checkDatabase.ts', 'dev/server.ts'])(
  '%s explains a refused login without the password',
  async (scriptPath) => {
    const address = await startLoginRefusingStub();

    const { exitCode, getOutput } = spawnScript(scriptPath, {
      DATABASE_URL: `postgres://app:hunter2@${address}/pennyglass`,
    });

    expect(await exitCode).toBe(1);
    expect(getOutput()).toContain('Correct the user and password in DATABASE_URL.');
    expect(getOutput()).not.toContain('hunter2');
  }
);
