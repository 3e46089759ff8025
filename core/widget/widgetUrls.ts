import { formatPairCode, type CurrencyPair } from '../currency/currencyPair';

export const APP_SCHEME = 'pennyglass';

export const APP_URL = `${APP_SCHEME}:///`;
export const PAYWALL_URL = `${APP_URL}paywall?feature=widgets`;

export function getConvertUrl(pair: CurrencyPair): string {
  return `${APP_URL}?pair=${formatPairCode(pair)}`;
}

export function getChartUrl(pair: CurrencyPair): string {
  return `${APP_URL}charts?pair=${formatPairCode(pair)}`;
}
