import { createFakeRateProvider } from '@test/server/fakes';
import { fetchJson } from '@test/server/fetchJson';
import { setCurrentTime } from '@test/server/setCurrentTime';
import { setUpTestDatabase } from '@test/server/setUpTestDatabase';
import { startTestServer } from '@test/server/startTestServer';

const RATES = [
  { code: 'VND', date: '2026-03-13', rate: 25_827 },
  { code: 'EUR', date: '2026-03-16', rate: 0.89057 },
  { code: 'USD', date: '2026-03-16', rate: 1 },
];
const databaseUrl = setUpTestDatabase();

async function startSyncedServer(rateProvider = createFakeRateProvider(RATES)) {
  const { url, waitForRateSync } = await startTestServer(databaseUrl, { rateProvider });
  await waitForRateSync();
  return url;
}

it('returns each rate with its date, and the time of the sync', async () => {
  setCurrentTime('2026-03-16T10:00:00Z');
  const url = await startSyncedServer();

  const { body } = await fetchJson(`${url}/rates`);

  expect(body).toEqual({
    base: 'USD',
    rates: { EUR: 0.89057, USD: 1, VND: 25_827 },
    rateDates: { EUR: '2026-03-16', USD: '2026-03-16', VND: '2026-03-13' },
    fetchedAt: '2026-03-16T10:00:00.000Z',
  });
});

it('answers rates_unavailable before the first sync', async () => {
  const { url } = await startTestServer(databaseUrl);

  expect(await fetchJson(`${url}/rates`)).toMatchObject({
    status: 503,
    headers: { 'retry-after': '5' },
    body: { code: 'rates_unavailable' },
  });
});

it('serves rates once a provider that was down at start recovers', async () => {
  const rateProvider = createFakeRateProvider(RATES);
  rateProvider.fetchLatestRates.mockRejectedValueOnce(new Error('ECONNREFUSED'));

  const url = await startSyncedServer(rateProvider);

  expect(await fetchJson(`${url}/rates`)).toMatchObject({ body: { rates: { EUR: 0.89057 } } });
});

it('answers 304 to a matching If-None-Match', async () => {
  const url = await startSyncedServer();
  const { headers } = await fetchJson(`${url}/rates`);

  const response = await fetch(`${url}/rates`, { headers: { 'if-none-match': headers.etag } });

  expect(response.status).toBe(304);
});

it.each([
  ['gzip, deflate, br', 'gzip'],
  ['identity', undefined],
  ['gzip;q=0', undefined],
])('answers Accept-Encoding: %s with Content-Encoding: %s', async (acceptEncoding, expected) => {
  const url = await startSyncedServer();

  const { headers } = await fetchJson(`${url}/rates`, {
    headers: { 'accept-encoding': acceptEncoding },
  });

  expect(headers['content-encoding']).toBe(expected);
});
