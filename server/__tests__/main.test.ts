import { createCompletionBody } from '@test/server/createCompletionBody';
import { postScan } from '@test/server/postScan';
import { setUpTestDatabase } from '@test/server/setUpTestDatabase';
import { spawnScript } from '@test/server/spawnScript';
import { startStubServer } from '@test/server/startStubServer';
import { waitUntil } from '@test/server/waitUntil';

const databaseUrl = setUpTestDatabase();

it('exits with the names of the missing variables', async () => {
  const { exitCode, getOutput } = spawnScript('server/main.ts', {});

  expect(await exitCode).toBe(1);
  expect(getOutput()).toMatch(/DATABASE_URL.*\n.*RATES_API_URL/);
});

it('finishes an open scan after SIGTERM, then exits', async () => {
  const rateServer = await startStubServer();
  const modelServer = await startStubServer();
  const { child, exitCode, getOutput, waitForUrl } = spawnScript('server/main.ts', {
    DATABASE_URL: databaseUrl,
    RATES_API_URL: rateServer.url,
    VISION_API_URL: modelServer.url,
    VISION_MODEL: 'test-model',
  });
  const scanResponse = postScan(await waitForUrl());
  await waitUntil(() => modelServer.requests.length === 1);

  child.kill('SIGTERM');
  await waitUntil(() => getOutput().includes('Shutting down'));
  modelServer.requests[0].response.end(createCompletionBody());

  expect(await scanResponse).toMatchObject({ status: 200, body: { items: [{ amount: 980 }] } });
  expect(await exitCode).toBe(0);
});
