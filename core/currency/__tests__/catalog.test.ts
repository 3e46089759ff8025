import { CURRENCIES, getCurrency, isCurrencyCode } from '../catalog';
import { getCurrencyName } from '../currencyNames';

it('lists 163 currencies', () => {
  expect(CURRENCIES).toHaveLength(163);
});

it('gives each currency a distinct symbol', () => {
  expect(new Set(CURRENCIES.map(({ symbol }) => symbol)).size).toBe(163);
});

it.each(['ANG', 'BGN', 'CUC', 'HRK', 'SLL', 'ZWL'])('omits the withdrawn %s', (code) => {
  expect(isCurrencyCode(code)).toBe(false);
});

it.each([
  ['JPY', 0],
  ['HUF', 0],
  ['USD', 2],
  ['KWD', 3],
])('displays %s with %i decimals', (code, expected) => {
  expect(getCurrency(code).decimals).toBe(expected);
});

it.each(['en', 'es', 'fr', 'de', 'ja', 'zh'])('names every currency in %s', (language) => {
  const unnamed = CURRENCIES.filter(({ code }) => getCurrencyName(code, language) === code);

  expect(unnamed).toEqual([]);
});
