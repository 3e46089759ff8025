import { getOldRateDate } from '@core/money/getOldRateDate';
import type { Quote } from '@core/money/quote';
import { BASE_CURRENCY } from '@core/rate/dailyRate';
import { useFavorites } from '~/entity/currency';
import { useSettings } from '~/entity/settings';
import { useQuoteLookup } from '~/feature/quote';

export interface FavoriteRow {
  code: string;
  isBase: boolean;
  isHome: boolean;
  /** From the base row's currency to `code`; `null` when `code` has no rate. */
  quote: Quote | null;
  oldRateDate: string | null;
}

export function useFavoriteRows(baseCode: string): FavoriteRow[] {
  const { homeCurrency } = useSettings();
  const getQuote = useQuoteLookup();

  return useFavorites().map((code) => {
    // The provider's own quote, so that an old rate of the base row marks only that row.
    const providerQuote = getQuote({ from: BASE_CURRENCY, to: code });
    return {
      code,
      isBase: code === baseCode,
      isHome: code === homeCurrency,
      quote: providerQuote && getQuote({ from: baseCode, to: code }),
      oldRateDate: providerQuote && getOldRateDate(providerQuote),
    };
  });
}
