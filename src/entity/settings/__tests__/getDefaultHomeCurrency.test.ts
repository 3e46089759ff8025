import { getDefaultHomeCurrency } from '../model/getDefaultHomeCurrency';

it.each([
  ["the device's currency", 'CHF', 'CH', 'CHF'],
  ["the region's currency when the device reports a withdrawn one", 'BGN', 'BG', 'EUR'],
  ["the region's currency when the device reports none", null, 'CN', 'CNY'],
  ['USD without a region', null, null, 'USD'],
])('returns %s', (_title, currencyCode, regionCode, expected) => {
  expect(getDefaultHomeCurrency({ currencyCode, regionCode })).toBe(expected);
});
