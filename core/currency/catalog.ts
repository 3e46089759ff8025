import { z } from 'zod';

import generatedCurrencies from './generated/currencies.json';

export interface Currency {
  code: string;
  /** The English name. */
  name: string;
  /** Unique in the catalog: `$` is USD, `MX$` is MXN, and a currency without one has its code. */
  symbol: string;
  /** The symbols printed where the currency is used. Several currencies share `$`, `¥` and `kr`. */
  localSymbols: string[];
  /** Governs display only. */
  decimals: number;
  /** ISO 3166 codes of the regions where it is legal tender, by descending population. */
  regions: string[];
  /** The issuing region; `null` for metals and for currency unions without a flag. */
  flagRegion: string | null;
  /** The BCP 47 locale of its main region. */
  locale: string;
}

export const CURRENCIES: readonly Currency[] = generatedCurrencies;

const currenciesByCode = new Map(CURRENCIES.map((currency) => [currency.code, currency]));

export function isCurrencyCode(code: string): boolean {
  return currenciesByCode.has(code);
}

export function getCurrency(code: string): Currency {
  const currency = currenciesByCode.get(code);
  if (!currency) throw new Error(`No catalog entry for code=${code}`);
  return currency;
}

export const currencyCodeSchema = z.string().refine(isCurrencyCode, 'Unknown currency code');
