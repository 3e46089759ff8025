import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import currencyData from 'cldr-core/supplemental/currencyData.json';
import territoryInfo from 'cldr-core/supplemental/territoryInfo.json';

interface TenderPeriod {
  _from?: string;
  _to?: string;
  _tender?: string;
}

interface CldrCurrency {
  displayName?: string;
  symbol?: string;
  'symbol-alt-narrow'?: string;
}

const PACKAGE_DIRECTORY = path.resolve('node_modules');

const periodsByRegion: Record<string, Partial<Record<string, TenderPeriod>>[]> =
  currencyData.supplemental.currencyData.region;
const fractions: Record<string, { _digits: string }> =
  currencyData.supplemental.currencyData.fractions;
const territories: Record<string, { _population: string }> =
  territoryInfo.supplemental.territoryInfo;

function getPopulation(region: string): number {
  return Number(territories[region]?._population ?? 0);
}

/** Maps each current legal tender to its regions, by descending population. */
export function getRegionsByCurrency(): Map<string, string[]> {
  const regionsByCurrency = new Map<string, string[]>();
  const regionEntries = Object.entries(periodsByRegion).sort(
    ([first], [second]) => getPopulation(second) - getPopulation(first)
  );
  for (const [region, periods] of regionEntries) {
    for (const [code, period] of periods.flatMap((entry) => Object.entries(entry))) {
      if (period?._to || period?._tender === 'false') continue;
      regionsByCurrency.set(code, [...(regionsByCurrency.get(code) ?? []), region]);
    }
  }
  return regionsByCurrency;
}

export function getDecimals(code: string): number {
  return Number(fractions[code]?._digits ?? 2);
}

/** CLDR has no directory for a language's default region: `ja-JP` is stored as `ja`. */
export function readCurrencies(locale: string): Record<string, CldrCurrency> {
  const { language, script, region } = new Intl.Locale(locale).maximize();
  for (const name of [
    `${language}-${script}-${region}`,
    locale,
    `${language}-${script}`,
    language,
  ]) {
    const filePath = `${PACKAGE_DIRECTORY}/cldr-numbers-full/main/${name}/currencies.json`;
    if (existsSync(filePath)) {
      return JSON.parse(readFileSync(filePath, 'utf8')).main[name].numbers.currencies;
    }
  }
  return {};
}

export function readDisplayNames(
  language: string,
  category: 'territories' | 'languages'
): Record<string, string> {
  const filePath = `${PACKAGE_DIRECTORY}/cldr-localenames-full/main/${language}/${category}.json`;
  return JSON.parse(readFileSync(filePath, 'utf8')).main[language].localeDisplayNames[category];
}
