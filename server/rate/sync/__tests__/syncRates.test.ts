import { addCleanup } from '@test/server/addCleanup';
import { createDeferred } from '@test/server/createDeferred';
import { createFakeRateProvider } from '@test/server/fakes';
import { setCurrentTime } from '@test/server/setCurrentTime';
import { setUpTestDatabase } from '@test/server/setUpTestDatabase';
import { waitUntil } from '@test/server/waitUntil';

import { connectDatabase } from '../../../database/connectDatabase';
import { dailyRates } from '../../../database/schema';
import { findRateSnapshot } from '../../findRateSnapshot';
import { syncRates } from '../syncRates';

const EUR_RATE = { code: 'EUR', date: '2026-03-15', rate: 0.9 };
const JPY_RATE = { code: 'JPY', date: '2026-03-13', rate: 150 };
const { signal } = new AbortController();
const databaseUrl = setUpTestDatabase();
let database;

beforeEach(async () => {
  setCurrentTime('2026-03-16T10:00:00Z');
  database = await connectDatabase(databaseUrl);
  addCleanup(() => database.$client.end());
});

it('stores the latest rates although the backfill fails', async () => {
  const rateProvider = createFakeRateProvider([EUR_RATE]);
  rateProvider.fetchRateRange.mockRejectedValue(new Error('Truncated body'));

  await expect(syncRates(database, rateProvider, signal)).rejects.toThrow('Truncated body');

  expect(await findRateSnapshot(database)).toMatchObject({ rates: { EUR: 0.9 } });
});

it.each([
  ['a failed', () => Promise.reject(new Error('Truncated body'))],
  ['an empty', async () => []],
])('resumes the backfill at %s chunk', async (_name, fetchChunk) => {
  const failingProvider = createFakeRateProvider([EUR_RATE]);
  failingProvider.fetchRateRange.mockImplementation(({ startDate }) =>
    startDate === '2021-03-16' ? fetchChunk() : [EUR_RATE]
  );
  await expect(syncRates(database, failingProvider, signal)).rejects.toThrow();
  const rateProvider = createFakeRateProvider([EUR_RATE]);

  await syncRates(database, rateProvider, signal);

  expect(rateProvider.fetchRateRange.mock.calls.map(([range]) => range)).toEqual([
    { startDate: '2026-03-02', endDate: '2026-03-16' },
    { startDate: '2021-03-16', endDate: '2021-06-13' },
  ]);
});

it('backfills a currency that the provider starts to list after the first backfill', async () => {
  await syncRates(database, createFakeRateProvider([EUR_RATE]), signal);
  const rateProvider = createFakeRateProvider([JPY_RATE, EUR_RATE]);

  await syncRates(database, rateProvider, signal);

  expect(rateProvider.fetchRateRange.mock.lastCall[0]).toMatchObject({ startDate: '2021-03-16' });
});

it('overwrites a revised rate', async () => {
  await syncRates(database, createFakeRateProvider([EUR_RATE]), signal);

  await syncRates(database, createFakeRateProvider([{ ...EUR_RATE, rate: 0.91 }]), signal);

  expect(await database.select().from(dailyRates)).toEqual([{ ...EUR_RATE, rate: 0.91 }]);
  expect(await findRateSnapshot(database)).toMatchObject({ rates: { EUR: 0.91 } });
});

it.each([
  ['omits', []],
  ['dates earlier', [{ code: 'JPY', date: '2026-03-10', rate: 140 }]],
])('keeps the rate and date of a currency that the provider %s', async (_name, jpyRates) => {
  await syncRates(database, createFakeRateProvider([EUR_RATE, JPY_RATE]), signal);

  await syncRates(database, createFakeRateProvider([EUR_RATE, ...jpyRates]), signal);

  expect(await findRateSnapshot(database)).toMatchObject({
    rates: { JPY: 150 },
    rateDates: { JPY: '2026-03-13' },
  });
});

it('advances fetchedAt with each successful sync', async () => {
  await syncRates(database, createFakeRateProvider([EUR_RATE]), signal);
  setCurrentTime('2026-03-16T11:00:00Z');

  await syncRates(database, createFakeRateProvider([EUR_RATE]), signal);

  expect(await findRateSnapshot(database)).toMatchObject({ fetchedAt: '2026-03-16T11:00:00.000Z' });
});

it.each([
  ['is down', () => Promise.reject(new Error('ECONNREFUSED'))],
  ['returns no rows', async () => []],
  ['returns only the base row', async () => [{ code: 'USD', date: '2026-03-16', rate: 1 }]],
])('keeps the rates and fetchedAt when the provider %s', async (_name, fetchLatestRates) => {
  const rateProvider = createFakeRateProvider([EUR_RATE]);
  await syncRates(database, rateProvider, signal);
  setCurrentTime('2026-03-16T11:00:00Z');

  await expect(
    syncRates(database, { ...rateProvider, fetchLatestRates }, signal)
  ).rejects.toThrow();

  expect(await findRateSnapshot(database)).toMatchObject({
    rates: { EUR: 0.9 },
    fetchedAt: '2026-03-16T10:00:00.000Z',
  });
});

it('skips the sync while another instance is syncing', async () => {
  const rateProvider = createFakeRateProvider([EUR_RATE]);
  const latestReply = createDeferred<object[]>();
  rateProvider.fetchLatestRates.mockReturnValueOnce(latestReply.promise);
  const firstSync = syncRates(database, rateProvider, signal);
  await waitUntil(() => rateProvider.fetchLatestRates.mock.calls.length === 1);

  const secondResult = await syncRates(database, rateProvider, signal);
  latestReply.resolve([EUR_RATE]);

  expect([await firstSync, secondResult]).toEqual(['synced', 'skipped']);
});
