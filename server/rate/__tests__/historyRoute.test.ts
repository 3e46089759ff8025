import { fetchJson } from '@test/server/fetchJson';
import { setCurrentTime } from '@test/server/setCurrentTime';
import { setUpTestDatabase } from '@test/server/setUpTestDatabase';
import { startTestServer } from '@test/server/startTestServer';

import { saveDailyRates } from '../sync/saveDailyRates';

const databaseUrl = setUpTestDatabase();

/** Stores `rates` and requests `query` on 2026-03-16, when the 7D range starts on 2026-03-09. */
async function fetchHistory(query, rates = []) {
  setCurrentTime('2026-03-16T10:00:00Z');
  const { url, database } = await startTestServer(databaseUrl);
  await saveDailyRates(database, rates);
  return fetchJson(`${url}/history?${query}`);
}

it('carries each currency forward over its own gaps', async () => {
  const { body } = await fetchHistory('pair=EURJPY&range=7D', [
    { code: 'EUR', date: '2026-03-10', rate: 0.8 },
    { code: 'JPY', date: '2026-03-10', rate: 160 },
    { code: 'JPY', date: '2026-03-11', rate: 152 },
    { code: 'EUR', date: '2026-03-13', rate: 0.5 },
  ]);

  expect(body).toEqual([
    { pair: 'EURJPY', date: '2026-03-10', rate: 200 },
    { pair: 'EURJPY', date: '2026-03-11', rate: 190 },
    { pair: 'EURJPY', date: '2026-03-13', rate: 304 },
  ]);
});

it('opens the range with the rate in effect on its first date', async () => {
  const { body } = await fetchHistory('pair=USDEUR&range=7D', [
    { code: 'EUR', date: '2026-01-02', rate: 0.7 },
    { code: 'EUR', date: '2026-02-02', rate: 0.8 },
  ]);

  expect(body).toEqual([{ pair: 'USDEUR', date: '2026-03-09', rate: 0.8 }]);
});

it('starts at the first date of the younger currency', async () => {
  const { body } = await fetchHistory('pair=EURZWG&range=5Y', [
    { code: 'EUR', date: '2022-01-03', rate: 0.5 },
    { code: 'ZWG', date: '2024-04-08', rate: 13.5 },
  ]);

  expect(body).toEqual([{ pair: 'EURZWG', date: '2024-04-08', rate: 27 }]);
});

it('keeps eight significant digits of a very small rate', async () => {
  const { body } = await fetchHistory('pair=VNDXAU&range=7D', [
    { code: 'VND', date: '2026-03-16', rate: 30_000 },
    { code: 'XAU', date: '2026-03-16', rate: 0.0002 },
  ]);

  expect(body[0].rate).toBe(6.6666667e-9);
});

it('serves a rate that another instance revised after the response was cached', async () => {
  const { url } = await startTestServer(databaseUrl);
  const { database: otherDatabase } = await startTestServer(databaseUrl);
  await saveDailyRates(otherDatabase, [{ code: 'EUR', date: '2026-01-05', rate: 0.8 }]);
  await fetchJson(`${url}/history?pair=USDEUR&range=7D`);

  await saveDailyRates(otherDatabase, [{ code: 'EUR', date: '2026-01-05', rate: 0.9 }]);

  const { body } = await fetchJson(`${url}/history?pair=USDEUR&range=7D`);
  expect(body).toMatchObject([{ rate: 0.9 }]);
});

it('returns no points before the backfill has stored any', async () => {
  expect(await fetchHistory('pair=EURUSD&range=1Y')).toMatchObject({ status: 200, body: [] });
});

it.each([
  'pair=EURXYZ&range=1Y',
  'pair=EUR&range=1Y',
  'pair=EURUSD&range=2Y',
  'pair=EURUSD',
  'range=1Y',
])('refuses %s', async (query) => {
  expect(await fetchHistory(query)).toMatchObject({
    status: 400,
    body: { code: 'invalid_request' },
  });
});
