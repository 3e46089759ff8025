import { matchSorter, rankings } from 'match-sorter';

import { CURRENCIES, getCurrency } from './catalog';
import { getCurrencyName, getCurrencyRegionNames } from './currencyNames';
import { POPULAR_CURRENCY_CODES } from './popularCurrencies';

const CODES_BY_POPULARITY = [
  ...new Set([...POPULAR_CURRENCY_CODES, ...CURRENCIES.map(({ code }) => code)]),
];

/**
 * Returns the codes whose code, symbol, name or country matches `query`, best first. Names match
 * in `language` and in English, ignoring case and accents.
 */
export function searchCurrencies(query: string, language: string): string[] {
  const languages = [language, 'en'];
  // NFKC turns the full-width letters and signs of a Japanese keyboard into ASCII.
  return matchSorter(CODES_BY_POPULARITY, query.normalize('NFKC').trim(), {
    keys: [
      (code) => code,
      (code) => [getCurrency(code).symbol, ...getCurrency(code).localSymbols],
      (code) => languages.map((name) => getCurrencyName(code, name)),
      (code) => languages.flatMap((name) => getCurrencyRegionNames(code, name)),
    ],
    threshold: rankings.CONTAINS,
    // Equal ranks keep their order of popularity, so that "dollar" starts with USD.
    sorter: (matches) => matches.sort((first, second) => second.rank - first.rank),
  });
}
