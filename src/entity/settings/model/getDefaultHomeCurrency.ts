import type { Locale } from 'expo-localization';

import { CURRENCIES, isCurrencyCode } from '@core/currency/catalog';

export function getDefaultHomeCurrency({
  currencyCode,
  regionCode,
}: Pick<Locale, 'currencyCode' | 'regionCode'>): string {
  if (currencyCode && isCurrencyCode(currencyCode)) return currencyCode;

  // An older system reports a withdrawn currency for some regions, such as BGN for Bulgaria.
  const regionalCurrency = CURRENCIES.find(({ regions }) => regions.includes(regionCode ?? ''));
  return regionalCurrency?.code ?? 'USD';
}
