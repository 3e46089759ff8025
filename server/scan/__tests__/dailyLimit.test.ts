import { once } from 'node:events';

import { createDeferred } from '@test/server/createDeferred';
import { postScan } from '@test/server/postScan';
import { setCurrentTime } from '@test/server/setCurrentTime';
import { setUpTestDatabase } from '@test/server/setUpTestDatabase';
import { startTestServer } from '@test/server/startTestServer';
import { waitUntil } from '@test/server/waitUntil';

import { SAMPLE_SCANS } from '../../../dev/backend/sampleScans';
import { ApiError } from '../../ApiError';
import { scanUsage } from '../../database/schema';
import { deleteExpiredScanUsage } from '../scanUsage';

const databaseUrl = setUpTestDatabase();

async function startServerWithUsage(scanCount) {
  setCurrentTime('2026-03-16T23:59:00Z');
  const testServer = await startTestServer(databaseUrl);
  const usage = { date: '2026-03-16', installationId: 'installation-1', scanCount };
  await testServer.database.insert(scanUsage).values(usage);
  return testServer;
}

it('accepts the 200th scan of a day and refuses the 201st', async () => {
  const { url } = await startServerWithUsage(199);

  const responses = [await postScan(url), await postScan(url)];

  expect(responses).toMatchObject([
    { status: 200 },
    { status: 429, body: { code: 'daily_limit_reached' } },
  ]);
});

it('does not run the extractor at the limit', async () => {
  const { url, scanExtractor } = await startServerWithUsage(200);

  await postScan(url);

  expect(scanExtractor.extractScan).not.toHaveBeenCalled();
});

it('counts each installation separately', async () => {
  const { url } = await startServerWithUsage(200);

  const { status } = await postScan(url, { headers: { 'x-installation-id': 'installation-2' } });

  expect(status).toBe(200);
});

it('resets at midnight UTC', async () => {
  const { url } = await startServerWithUsage(200);

  setCurrentTime('2026-03-17T00:00:00Z');

  expect(await postScan(url)).toMatchObject({ status: 200 });
});

it('grants exactly the remaining scans to concurrent requests on two instances', async () => {
  const instances = [await startServerWithUsage(197), await startTestServer(databaseUrl)];
  const extraction = createDeferred<object>();
  const extractScan = jest.fn(() => extraction.promise);
  const requests = instances.flatMap(({ url, scanExtractor }) => {
    scanExtractor.extractScan.mockImplementation(extractScan);
    return Array.from({ length: 5 }, () => postScan(url));
  });
  await waitUntil(() => extractScan.mock.calls.length === 10);

  extraction.resolve(SAMPLE_SCANS.tag);

  const statuses = (await Promise.all(requests)).map(({ status }) => status);
  expect(statuses.sort()).toEqual([200, 200, 200, 429, 429, 429, 429, 429, 429, 429]);
});

it.each([
  ['finds no prices', async () => ({ ...SAMPLE_SCANS.tag, items: [] })],
  ['has invalid output', () => Promise.reject(new ApiError('invalid_model_output', 'Invalid'))],
  ['crashes', () => Promise.reject(new Error('Worker exited'))],
])('does not count a scan that %s', async (_name, extractScan) => {
  const { url, scanExtractor, database } = await startServerWithUsage(5);
  scanExtractor.extractScan.mockImplementation(extractScan);

  await postScan(url);

  expect(await database.select().from(scanUsage)).toMatchObject([{ scanCount: 5 }]);
});

it('does not count a scan that succeeds after the client disconnected', async () => {
  const { url, scanExtractor, database, getLogs } = await startServerWithUsage(5);
  const client = new AbortController();
  scanExtractor.extractScan.mockImplementation(async (_input, signal) => {
    client.abort();
    await once(signal, 'abort');
    return SAMPLE_SCANS.tag;
  });

  await expect(postScan(url, { signal: client.signal })).rejects.toThrow('aborted');
  await waitUntil(() => getLogs().includes('The client closed the connection'));

  expect(await database.select().from(scanUsage)).toMatchObject([{ scanCount: 5 }]);
});

it('deletes the counters of earlier days only', async () => {
  const { url, database } = await startServerWithUsage(5);
  setCurrentTime('2026-03-17T00:30:00Z');
  await postScan(url);

  await deleteExpiredScanUsage(database);

  expect(await database.select().from(scanUsage)).toMatchObject([{ date: '2026-03-17' }]);
});
