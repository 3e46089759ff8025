import { formatPairCode, parsePairCode, type CurrencyPair } from '@core/currency/currencyPair';
import { useSettings, useUpdateSettings } from '~/entity/settings';
import { useTravelPair } from '~/feature/quote';

interface LivePair {
  pair: CurrencyPair;
  selectPair(pair: CurrencyPair): void;
}

export function useLivePair(): LivePair {
  const { livePair, lastSourceCurrency } = useSettings();
  const updateSettings = useUpdateSettings();
  const travelPair = useTravelPair();
  const pair = livePair ? parsePairCode(livePair) : travelPair;

  function selectPair(nextPair: CurrencyPair): void {
    updateSettings({
      livePair: formatPairCode(nextPair),
      lastSourceCurrency: nextPair.from === pair.from ? lastSourceCurrency : nextPair.from,
    });
  }

  return { pair, selectPair };
}
