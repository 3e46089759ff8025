import { readFileSync } from 'node:fs';

import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js';

import { initializeTestApp } from '@test/app/createTestServices';
import { setCurrentTime } from '@test/app/interactions';
import { getConversion } from '~/entity/conversion';
import { getFavorites } from '~/entity/currency';
import { getCustomRules } from '~/entity/customRule';
import { getEntitlement, getUsage } from '~/entity/entitlement';
import { getHistoryEntries } from '~/entity/history/api/historyQueries';
import { getRateSnapshot } from '~/entity/rate';
import { getStoredHistory } from '~/entity/rateHistory';
import { getSavedScan } from '~/entity/scan/api/getSavedScan';
import { getSettings } from '~/entity/settings';

/** Replaces each Big by its decimal text. */
function toJson(value) {
  return JSON.parse(JSON.stringify(value));
}

describe('The device database of release 1.0.0, after the migrations', () => {
  const photoStore = { getPhotoUri: (photoName) => `file:///photos/${photoName}` };
  let database;

  beforeAll(async () => {
    const { Database } = await initSqlJs();
    database = drizzle(
      new Database(readFileSync('test/app/fixtures/device-database-1.0.0.sqlite'))
    );
    await initializeTestApp({ database });
  });

  beforeEach(() => setCurrentTime('2027-01-09T12:00:00'));

  it.each([
    [
      'settings',
      getSettings,
      { homeCurrency: 'USD', language: 'de', offlineMode: true, widgetPairs: ['EURUSD', 'USDJPY'] },
    ],
    ['favourites', getFavorites, ['JPY', 'USD', 'EUR']],
    ['rate snapshot', getRateSnapshot, { base: 'USD', rates: { EUR: 0.8, JPY: 150 } }],
    ['entitlement', getEntitlement, { isPro: true, plan: 'yearly' }],
    ['usage', getUsage, { aiScans: 2, liveSessions: 5 }],
    [
      'custom rules',
      getCustomRules,
      [
        { name: 'Card', feePct: '2.5' },
        { name: 'Booth', fixedRate: '148', isFixedRateInverted: true, flatFee: '110' },
      ],
    ],
  ])('keeps the %s', (_name, readValue, expected) => {
    expect(toJson(readValue(database))).toMatchObject(expected);
  });

  it('keeps the History entries', () => {
    expect(toJson(getHistoryEntries(database, 'all'))).toMatchObject([
      { type: 'tag', amount: '1980' },
      { type: 'menu', amount: '1960' },
      { type: 'receipt', label: 'Dinner', amount: '40', result: '51.25' },
      { type: 'conversion', amount: '10', result: '12.8125' },
    ]);
  });

  it("keeps a conversion's quotes", () => {
    const [{ id }] = getHistoryEntries(database, 'conversion');

    expect(toJson(getConversion(database, id).quotes)).toMatchObject([
      { marketRate: '187.5', rule: null },
      { marketRate: '1.25', rule: { feePct: '2.5' } },
    ]);
  });

  it("keeps a menu's photo, dishes and order", () => {
    const [{ id }] = getHistoryEntries(database, 'menu');

    expect(toJson(getSavedScan({ database, photoStore }, id).scan)).toMatchObject({
      photo: { uri: 'file:///photos/photo-2.jpg' },
      items: [
        {
          label: '醤油ラーメン',
          translatedLabel: 'Soy sauce ramen',
          section: 'おすすめ',
          amount: '980',
          orderQuantity: 2,
          priceBoundingBox: { x: 0.7 },
        },
      ],
    });
  });

  it('keeps the offline rate history', () => {
    expect(getStoredHistory(database, { from: 'USD', to: 'JPY' }, '1Y').points).toMatchObject([
      { date: '2027-01-04', rate: 149.5 },
      { date: '2027-01-05', rate: 150 },
    ]);
  });
});
