import type { CurrencyPair } from '@core/currency/currencyPair';
import { useFavorites } from '~/entity/currency';
import { useSettings } from '~/entity/settings';

/** Returns the pair from the foreign currency that the user most likely spends to the home currency. */
export function useTravelPair(): CurrencyPair {
  const { homeCurrency, lastSourceCurrency } = useSettings();
  const favorites = useFavorites();
  const foreignCode = [lastSourceCurrency, ...favorites].find(
    (code) => code && code !== homeCurrency
  );
  return { from: foreignCode ?? homeCurrency, to: homeCurrency };
}
