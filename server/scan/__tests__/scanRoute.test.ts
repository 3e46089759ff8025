import sharp from 'sharp';

import { createImage } from '@test/server/createImage';
import { postScan } from '@test/server/postScan';
import { rejectOnAbort } from '@test/server/rejectOnAbort';
import { setUpTestDatabase } from '@test/server/setUpTestDatabase';
import { startTestServer } from '@test/server/startTestServer';

import { SAMPLE_SCANS } from '../../../dev/backend/sampleScans';

const databaseUrl = setUpTestDatabase();

it("returns the extractor's scan", async () => {
  const { url } = await startTestServer(databaseUrl);

  expect(await postScan(url)).toMatchObject({ status: 200, body: SAMPLE_SCANS.receipt });
});

it('passes the decoded image and the parameters to the extractor', async () => {
  const { url, scanExtractor } = await startTestServer(databaseUrl);
  const image = await createImage().png().toBuffer();
  const fields = { kind: 'menu', targetCurrency: 'EUR', language: 'zh-Hans', currencyHint: 'JPY' };

  await postScan(url, { image, fields });

  expect(scanExtractor.extractScan.mock.calls[0][0]).toEqual({ image, ...fields });
});

it('downscales a large photo to 4 megapixels for the extractor', async () => {
  const { url, scanExtractor } = await startTestServer(databaseUrl);

  await postScan(url, { image: await createImage(2000, 8000).jpeg().toBuffer() });

  const [{ image }] = scanExtractor.extractScan.mock.calls[0];
  expect(await sharp(image).metadata()).toMatchObject({ width: 1000, height: 4000 });
});

it('answers no_prices_found for a scan without items or a total', async () => {
  const { url, scanExtractor } = await startTestServer(databaseUrl);
  scanExtractor.extractScan.mockResolvedValue({ ...SAMPLE_SCANS.tag, items: [] });

  expect(await postScan(url)).toMatchObject({ status: 422, body: { code: 'no_prices_found' } });
});

it('accepts a receipt with a total and no items', async () => {
  const { url, scanExtractor } = await startTestServer(databaseUrl);
  scanExtractor.extractScan.mockResolvedValue({ ...SAMPLE_SCANS.receipt, items: [] });

  expect(await postScan(url)).toMatchObject({ status: 200, body: { totals: { total: 52.4 } } });
});

it('answers scan_timeout at the deadline', async () => {
  const { url, scanExtractor } = await startTestServer(databaseUrl, { scanTimeoutMs: 100 });
  scanExtractor.extractScan.mockImplementation((_input, signal) => rejectOnAbort(signal));

  expect(await postScan(url)).toMatchObject({ status: 504, body: { code: 'scan_timeout' } });
});

it('rate-limits an address across installation ids', async () => {
  const { url } = await startTestServer(databaseUrl, { scanRateLimitPerMinute: 1 });
  await postScan(url);

  const response = await postScan(url, { headers: { 'x-installation-id': 'installation-2' } });

  expect(response).toMatchObject({
    status: 429,
    headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
    body: { code: 'rate_limited' },
  });
});

it.each([
  ['ignores', false, 429],
  ['follows', ['127.0.0.1'], 200],
])('%s X-Forwarded-For with trustProxy=%j', async (_name, trustProxy, expectedStatus) => {
  const { url } = await startTestServer(databaseUrl, { scanRateLimitPerMinute: 1, trustProxy });
  await postScan(url, { headers: { 'x-forwarded-for': '192.0.2.1' } });

  const { status } = await postScan(url, { headers: { 'x-forwarded-for': '192.0.2.2' } });

  expect(status).toBe(expectedStatus);
});
