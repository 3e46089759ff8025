import { useCallback, useMemo } from 'react';

import type { CurrencyPair } from '@core/currency/currencyPair';
import { buildQuote } from '@core/money/buildQuote';
import type { Quote } from '@core/money/quote';
import { useRateSnapshot } from '~/entity/rate';

import { useApplicableRules } from './useApplicableRules';

/** Returns a function from a pair to today's quote, which is `null` when the pair has no rate. */
export function useQuoteLookup(): (pair: CurrencyPair) => Quote | null {
  const snapshot = useRateSnapshot();
  const rules = useApplicableRules();
  return useCallback((pair) => snapshot && buildQuote(pair, snapshot, rules), [snapshot, rules]);
}

export function useQuote({ from, to }: CurrencyPair): Quote | null {
  const getQuote = useQuoteLookup();
  return useMemo(() => getQuote({ from, to }), [getQuote, from, to]);
}
