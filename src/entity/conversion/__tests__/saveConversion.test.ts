import Big from 'big.js';
import { sql } from 'drizzle-orm';

import { buildQuote } from '@core/money/buildQuote';
import { getCost } from '@core/money/quote';
import { createTestServices } from '@test/app/createTestServices';
import { createRatesResponse } from '@test/app/mockServer';
import { deleteCustomRule, getCustomRules } from '~/entity/customRule';
import { historyEntriesTable } from '~/shared/database';

import { getConversion, saveConversion } from '..';

let services;
let conversion;

beforeEach(async () => {
  services = await createTestServices({ rules: [{ from: 'EUR', to: 'JPY', feePct: '2' }] });
  const rules = getCustomRules(services.database);
  const quotes = ['JPY', 'USD'].map((to) =>
    buildQuote({ from: 'EUR', to }, createRatesResponse(), rules)
  );
  conversion = { from: 'EUR', amount: new Big(100), expression: '25×4', quotes };
});

function getEntries() {
  return services.database.select().from(historyEntriesTable).all();
}

it('lists the result in the home currency under the expression', () => {
  saveConversion(services, conversion, 'USD');

  expect(getEntries()).toMatchObject([
    { type: 'conversion', label: '25×4', from: 'EUR', to: 'USD', result: new Big(125) },
  ]);
});

it('lists the cost in the first other currency when the base is the home currency', () => {
  saveConversion(services, conversion, 'EUR');

  expect(getEntries()).toMatchObject([{ to: 'JPY', result: new Big(19125) }]);
});

it('keeps the amount paid of every row after its rule is deleted', () => {
  saveConversion(services, conversion, 'USD');

  deleteCustomRule(services, getCustomRules(services.database)[0].id);

  const { amount, quotes } = getConversion(services.database, getEntries()[0].id);
  expect(quotes.map((quote) => getCost(amount, quote).toFixed())).toEqual(['19125', '125']);
});

it.each([
  ['one record for a double tap', 200, 1],
  ['a second record for a later save', 5000, 2],
])('stores %s', (_title, intervalMs, expectedCount) => {
  jest.useFakeTimers();
  saveConversion(services, conversion, 'USD');

  jest.setSystemTime(Date.now() + intervalMs);
  saveConversion(services, conversion, 'USD');

  expect(getEntries()).toHaveLength(expectedCount);
});

it('stores no entry when its results cannot be stored', () => {
  services.database.run(sql`DROP TABLE conversions`);

  expect(() => saveConversion(services, conversion, 'USD')).toThrow();

  expect(getEntries()).toEqual([]);
});

it('finds no conversion for an unknown id', () => {
  expect(getConversion(services.database, 'unknown')).toBeNull();
});
