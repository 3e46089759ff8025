import { useCallback, useMemo } from 'react';

import type { CurrencyPair } from '@core/currency/currencyPair';
import { buildQuote } from '@core/money/buildQuote';
import { getApplicableRules } from '@core/money/customRule';
import type { Quote } from '@core/money/quote';
import { useCustomRules } from '~/entity/customRule';
import { useEntitlement } from '~/entity/entitlement';
import { useRateSnapshot } from '~/entity/rate';

/** Returns a function from a pair to today's quote, which is `null` when the pair has no rate. */
export function useQuoteLookup(): (pair: CurrencyPair) => Quote | null {
  const snapshot = useRateSnapshot();
  const rules = useCustomRules();
  const { isPro } = useEntitlement();
  return useCallback(
    (pair) => snapshot && buildQuote(pair, snapshot, getApplicableRules(rules, isPro)),
    [snapshot, rules, isPro]
  );
}

export function useQuote({ from, to }: CurrencyPair): Quote | null {
  const getQuote = useQuoteLookup();
  return useMemo(() => getQuote({ from, to }), [getQuote, from, to]);
}
