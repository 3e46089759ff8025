import { once } from 'node:events';
import { request } from 'node:http';

import { addCleanup } from '@test/server/addCleanup';
import { createDeferred } from '@test/server/createDeferred';
import { createImage } from '@test/server/createImage';
import { createFakeRateProvider } from '@test/server/fakes';
import { fetchJson } from '@test/server/fetchJson';
import { postScan } from '@test/server/postScan';
import { setUpTestDatabase } from '@test/server/setUpTestDatabase';
import { startTestServer } from '@test/server/startTestServer';
import { waitUntil } from '@test/server/waitUntil';

import { SAMPLE_SCANS } from '../../../dev/backend/sampleScans';
import { ApiError } from '../../ApiError';

const BUSY_RESPONSE = {
  status: 503,
  headers: { 'retry-after': '5' },
  body: { code: 'server_busy' },
};
const databaseUrl = setUpTestDatabase();
/** A padded JPEG whose request body is 8 MB. Five of them fill the upload buffer. */
let largeImage;

beforeAll(async () => {
  largeImage = Buffer.concat([await createImage().jpeg().toBuffer()], 6_000_000);
});

async function startSaturatedServer() {
  const rateProvider = createFakeRateProvider([{ code: 'EUR', date: '2026-01-05', rate: 0.9 }]);
  const testServer = await startTestServer(databaseUrl, {
    rateProvider,
    scanRateLimitPerMinute: 100,
  });
  const { extractScan } = testServer.scanExtractor;
  const extraction = createDeferred<object>();
  const client = new AbortController();

  const openScans = Promise.allSettled(
    Array.from({ length: 5 }, () => {
      extractScan.mockReturnValueOnce(extraction.promise);
      return postScan(testServer.url, { image: largeImage, signal: client.signal });
    })
  );
  await waitUntil(() => extractScan.mock.calls.length === 5);

  async function finishScans() {
    extraction.resolve(SAMPLE_SCANS.tag);
    await openScans;
  }
  async function abandonScans() {
    client.abort();
    await waitUntil(() => extractScan.mock.calls.every(([, signal]) => signal.aborted));
  }
  addCleanup(finishScans);
  return { ...testServer, finishScans, abandonScans };
}

it("answers 503 with Retry-After when the extractor's queue is full", async () => {
  const { url, scanExtractor } = await startTestServer(databaseUrl);
  scanExtractor.extractScan.mockRejectedValue(new ApiError('server_busy', 'The queue is full'));

  expect(await postScan(url)).toMatchObject(BUSY_RESPONSE);
});

it('buffers 5 of 50 concurrent 8 MB uploads and refuses the rest', async () => {
  const { url } = await startSaturatedServer();
  const body = Buffer.alloc(8_000_000, ' ');

  const responses = await Promise.all(Array.from({ length: 45 }, () => postScan(url, { body })));

  expect(responses).toMatchObject(Array(45).fill(BUSY_RESPONSE));
});

it('keeps answering /rates while the upload buffer is full', async () => {
  const { url, waitForRateSync } = await startSaturatedServer();
  await waitForRateSync();

  expect(await fetchJson(`${url}/rates`)).toMatchObject({ status: 200 });
});

it('frees the upload buffer when scans finish', async () => {
  const { url, finishScans } = await startSaturatedServer();

  await finishScans();

  expect(await postScan(url, { image: largeImage })).toMatchObject({ status: 200 });
});

it('frees the upload buffer when clients disconnect', async () => {
  const { url, abandonScans } = await startSaturatedServer();

  await abandonScans();

  expect(await postScan(url, { image: largeImage })).toMatchObject({ status: 200 });
});

it('reserves no buffer for stalled uploads', async () => {
  const { url, getLogs } = await startTestServer(databaseUrl);
  const headers = { 'content-type': 'application/json', 'content-length': 8_000_000 };
  for (let uploadIndex = 0; uploadIndex < 10; uploadIndex++) {
    const upload = request(`${url}/scan`, { method: 'POST', headers });
    upload.write('{');
    addCleanup(() => once(upload.destroy(), 'error'));
  }
  await waitUntil(() => getLogs().match(/incoming request/g)?.length === 10);

  expect(await postScan(url, { image: largeImage })).toMatchObject({ status: 200 });
});
