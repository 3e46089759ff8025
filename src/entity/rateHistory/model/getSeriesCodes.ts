import { uniq, without } from 'es-toolkit';

import { BASE_CURRENCY } from '@core/rate/dailyRate';

/** Returns the distinct `currencyCodes` that need a series. The base currency's rate is always 1. */
export function getSeriesCodes(currencyCodes: string[]): string[] {
  return without(uniq(currencyCodes), BASE_CURRENCY);
}
