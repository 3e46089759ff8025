import { sql } from 'drizzle-orm';

import { createDeferred } from '@test/server/createDeferred';
import { createFakeRateProvider } from '@test/server/fakes';
import { fetchJson } from '@test/server/fetchJson';
import { postScan } from '@test/server/postScan';
import { setUpTestDatabase } from '@test/server/setUpTestDatabase';
import { startDatabaseProxy } from '@test/server/startDatabaseProxy';
import { startTestServer } from '@test/server/startTestServer';
import { waitUntil } from '@test/server/waitUntil';

const RATES = [{ code: 'EUR', date: '2026-01-05', rate: 0.8 }];
const HISTORY_PATH = '/history?pair=EURUSD&range=7D';
const databaseUrl = setUpTestDatabase();

async function startServerBehindProxy() {
  const proxy = await startDatabaseProxy(databaseUrl);
  const rateProvider = createFakeRateProvider(RATES);
  const testServer = await startTestServer(proxy.databaseUrl, { rateProvider });
  await testServer.waitForRateSync();
  return { proxy, ...testServer };
}

it('reports the outage at /health, still with a status field', async () => {
  const { proxy, url } = await startServerBehindProxy();

  proxy.startOutage();

  expect(await fetchJson(`${url}/health`)).toMatchObject({
    status: 503,
    body: { status: 'database_unavailable' },
  });
});

it('keeps serving the last snapshot with its original fetchedAt', async () => {
  const { proxy, url, getLogs } = await startServerBehindProxy();
  const { body: expectedSnapshot } = await fetchJson(`${url}/rates`);

  proxy.startOutage();
  await waitUntil(async () => {
    await fetchJson(`${url}/rates`);
    return getLogs().includes('serving the cached snapshot');
  });

  expect(await fetchJson(`${url}/rates`)).toMatchObject({ status: 200, body: expectedSnapshot });
});

it('refuses a scan without revealing the query', async () => {
  const { proxy, url } = await startServerBehindProxy();

  proxy.startOutage();

  expect(await postScan(url)).toMatchObject({
    status: 503,
    body: { code: 'server_busy', message: 'The database is unavailable' },
  });
});

it('logs a failed query without its parameters', async () => {
  const { proxy, url, getLogs } = await startServerBehindProxy();
  proxy.startOutage();

  await postScan(url);

  expect(getLogs()).toContain('scan_usage');
  expect(getLogs()).not.toContain('installation-1');
});

it('recovers from a restart under traffic', async () => {
  const { proxy, url } = await startServerBehindProxy();
  const requests = Array.from({ length: 30 }, () => fetchJson(url + HISTORY_PATH));
  await Promise.race(requests);

  proxy.startOutage();
  await Promise.all(requests);
  proxy.endOutage();

  expect(await fetchJson(url + HISTORY_PATH)).toMatchObject({ body: [{ rate: 1.25 }] });
});

it('finishes a rate sync whose session PostgreSQL terminated', async () => {
  const rateProvider = createFakeRateProvider(RATES);
  const rangeReply = createDeferred<typeof RATES>();
  rateProvider.fetchRateRange.mockReturnValueOnce(rangeReply.promise);
  const { database, waitForRateSync } = await startTestServer(databaseUrl, { rateProvider });
  await waitUntil(() => rateProvider.fetchRateRange.mock.calls.length === 1);

  await database.execute(sql`
    select pg_terminate_backend(pid, 10000) from pg_stat_activity
    where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`);
  rangeReply.resolve(RATES);
  await waitForRateSync();

  expect(rateProvider.fetchLatestRates).toHaveBeenCalledTimes(2);
});
