import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import {
  formatPairCode,
  pairParameterSchema,
  parsePairCode,
  type CurrencyPair,
} from '@core/currency/currencyPair';
import { orientRate } from '@core/money/formatRate';
import { useSettings, useUpdateSettings } from '~/entity/settings';
import { useQuote, useTravelPair } from '~/feature/quote';

interface ChartPair {
  pair: CurrencyPair;
  selectPair(pair: CurrencyPair): void;
}

function useDefaultPair(): CurrencyPair {
  const travelPair = useTravelPair();
  const quote = useQuote(travelPair);
  return quote ? orientRate(travelPair, quote.marketRate).pair : travelPair;
}

/** Returns the route's `pair` parameter and remembers it; without a valid one, the remembered pair. */
export function useChartPair(): ChartPair {
  const routePair = pairParameterSchema.safeParse(useLocalSearchParams().pair).data;
  const routePairCode = routePair && formatPairCode(routePair);
  const { chartPair } = useSettings();
  const updateSettings = useUpdateSettings();
  const defaultPair = useDefaultPair();

  useEffect(() => {
    if (routePairCode) updateSettings({ chartPair: routePairCode });
  }, [routePairCode, updateSettings]);

  const pairCode = routePairCode ?? chartPair;
  return {
    pair: pairCode ? parsePairCode(pairCode) : defaultPair,
    selectPair: (pair) => router.setParams({ pair: formatPairCode(pair) }),
  };
}
