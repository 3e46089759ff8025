import { getOldRateDate } from '@core/money/getOldRateDate';
import { BASE_CURRENCY } from '@core/rate/dailyRate';
import { useFavorites } from '~/entity/currency';
import { useSettings } from '~/entity/settings';
import { useQuoteLookup } from '~/feature/quote';

/** What a row shows whatever the amount and the base row. */
export interface FavoriteRow {
  code: string;
  isHome: boolean;
  hasRate: boolean;
  oldRateDate: string | null;
}

export function useFavoriteRows(): FavoriteRow[] {
  const { homeCurrency } = useSettings();
  const getQuote = useQuoteLookup();

  return useFavorites().map((code) => {
    const providerQuote = getQuote({ from: BASE_CURRENCY, to: code });
    return {
      code,
      isHome: code === homeCurrency,
      hasRate: providerQuote !== null,
      oldRateDate: providerQuote && getOldRateDate(providerQuote),
    };
  });
}
