import { searchCurrencies } from '../searchCurrencies';

it.each([
  ['a code in lower case', 'thb', 'en', 'THB'],
  ['a name', 'forint', 'en', 'HUF'],
  ['a symbol', '₫', 'en', 'VND'],
  ['a country', 'portugal', 'en', 'EUR'],
  ['a country without its accents', 'turkiye', 'en', 'TRY'],
  ['a country in the app language', 'Schweden', 'de', 'SEK'],
  ['an English name in another language', 'baht', 'ja', 'THB'],
  ['full-width letters', 'ｋｒｗ', 'ja', 'KRW'],
  ['a query with a trailing space', 'yen ', 'en', 'JPY'],
])('finds a currency by %s', (_title, query, language, expected) => {
  expect(searchCurrencies(query, language)[0]).toBe(expected);
});

it('ranks popular currencies first among equal matches', () => {
  expect(searchCurrencies('dollar', 'en').slice(0, 3)).toEqual(['USD', 'CAD', 'AUD']);
});

it('returns no currency for an unknown word', () => {
  expect(searchCurrencies('doubloon', 'en')).toEqual([]);
});
