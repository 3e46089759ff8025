import type { CurrencyPair } from '@core/currency/currencyPair';
import { useSettings } from '~/entity/settings';
import { useCurrentAmount, useTravelPair } from '~/feature/quote';

/** Returns the pair of the last scanned currency, or before any scan that of Convert's base row. */
export function useSpendingPair(): CurrencyPair {
  const { lastSourceCurrency } = useSettings();
  const { currencyCode } = useCurrentAmount();
  const travelPair = useTravelPair();
  const from = lastSourceCurrency ?? currencyCode;
  return from === travelPair.to ? travelPair : { from, to: travelPair.to };
}
