import { mkdirSync, writeFileSync } from 'node:fs';

import type { Currency } from '@core/currency/catalog';
import { APP_LANGUAGES, type AppLanguage } from '@core/languages';

import {
  EXTRA_CURRENCY_NAMES,
  EXTRA_CURRENCY_REGIONS,
  FLAG_REGION_OVERRIDES,
} from './catalogSupplement';
import { getDecimals, getRegionsByCurrency, readCurrencies, readDisplayNames } from './cldr';

const OUTPUT_DIRECTORY = 'core/currency/generated';
/** The signs that the app's typeface draws: the baht and Unicode's Currency Symbols block. */
const DRAWABLE_SIGN_PATTERN = /^[\u0e3f\u20a0-\u20bf]$/;

const englishCurrencies = readCurrencies('en');
const regionsByCurrency = new Map([
  ...getRegionsByCurrency(),
  ...Object.entries(EXTRA_CURRENCY_REGIONS),
]);
const codes = [...regionsByCurrency.keys()].sort();

function getNarrowSymbol(code: string): string | undefined {
  return englishCurrencies[code]?.['symbol-alt-narrow'];
}

function getUniqueSymbol(code: string): string {
  const symbol = englishCurrencies[code]?.symbol ?? code;
  const narrowSymbol = getNarrowSymbol(code) ?? code;
  const isUnique = codes.every(
    (other) => other === code || getNarrowSymbol(other) !== narrowSymbol
  );
  return isUnique && DRAWABLE_SIGN_PATTERN.test(narrowSymbol) ? narrowSymbol : symbol;
}

function getCurrencyNames(language: AppLanguage): Record<string, string> {
  const cldrCurrencies = readCurrencies(language);
  const entries = codes.map((code) => {
    const name = EXTRA_CURRENCY_NAMES[language][code] ?? cldrCurrencies[code]?.displayName ?? code;
    return [code, name.charAt(0).toUpperCase() + name.slice(1)];
  });
  return Object.fromEntries(entries);
}

function getRegionNames(language: AppLanguage): Record<string, string[]> {
  const names = readDisplayNames(language, 'territories');
  const regions = [...regionsByCurrency.values()].flat().sort();
  const entries = regions.map((region) => {
    const keys = [region, `${region}-alt-short`, `${region}-alt-variant`];
    return [region, [...new Set(keys.flatMap((key) => names[key] ?? []))]];
  });
  return Object.fromEntries(entries);
}

function buildCurrency([code, name]: [string, string]): Currency {
  const regions = regionsByCurrency.get(code) ?? [];
  const mainRegion = regions[0] ?? 'US';
  const locale = `${new Intl.Locale(`und-${mainRegion}`).maximize().language}-${mainRegion}`;
  const localEntry = readCurrencies(locale)[code];
  const symbols = [localEntry?.symbol, localEntry?.['symbol-alt-narrow'], getNarrowSymbol(code)];
  // ISO 4217 reserves the prefix X for currencies without one issuing country.
  const flagRegion = code.startsWith('X') ? null : (FLAG_REGION_OVERRIDES[code] ?? mainRegion);
  return {
    code,
    name,
    symbol: getUniqueSymbol(code),
    localSymbols: [...new Set(symbols.filter((symbol) => symbol !== undefined))].filter(
      (symbol) => symbol !== code
    ),
    decimals: getDecimals(code),
    regions,
    flagRegion,
    locale,
  };
}

const currencies = Object.entries(getCurrencyNames('en')).map(buildCurrency);
const names = APP_LANGUAGES.map((language) => [
  language,
  { currencies: getCurrencyNames(language), regions: getRegionNames(language) },
]);

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileSync(
  `${OUTPUT_DIRECTORY}/currencies.json`,
  `[\n${currencies.map((currency) => JSON.stringify(currency)).join(',\n')}\n]\n`
);
writeFileSync(`${OUTPUT_DIRECTORY}/names.json`, `${JSON.stringify(Object.fromEntries(names))}\n`);
