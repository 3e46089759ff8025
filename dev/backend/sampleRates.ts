import publishedDay from '@fawazahmed0/currency-api/v1/currencies/usd.json';

import { isCurrencyCode } from '@core/currency/catalog';
import type { BaseRates } from '@core/money/getMarketRate';

/** One real day of USD rates, from Fawaz Ahmed's exchange-api data set (CC0). */
export const SAMPLE_RATES: BaseRates = Object.fromEntries(
  Object.entries(publishedDay.usd)
    .map(([code, rate]) => [code.toUpperCase(), rate] as const)
    .filter(([code]) => isCurrencyCode(code))
);
