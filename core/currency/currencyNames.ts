import { findAppLanguage, type AppLanguage } from '../languages';
import { getCurrency } from './catalog';
import generatedNames from './generated/names.json';

interface LocalizedNames {
  currencies: Record<string, string>;
  /** The standard name first, then short and alternative names such as "UK". */
  regions: Record<string, string[]>;
}

const NAMES: Record<AppLanguage, LocalizedNames> = generatedNames;

function getLocalizedNames(languageTag: string): LocalizedNames {
  return NAMES[findAppLanguage(languageTag) ?? 'en'];
}

export function getCurrencyName(code: string, languageTag: string): string {
  return getLocalizedNames(languageTag).currencies[code] ?? code;
}

/** Returns every name of the regions where the currency `code` is legal tender. */
export function getCurrencyRegionNames(code: string, languageTag: string): string[] {
  const { regions } = getLocalizedNames(languageTag);
  return getCurrency(code).regions.flatMap((region) => regions[region] ?? []);
}
