import Big from 'big.js';

import type { CurrencyPair } from '@core/currency/currencyPair';
import type { CustomRuleInput } from '@core/money/customRule';
import { useQuoteLookup } from '~/feature/quote';

/** Returns a function that creates the rule of a pair with the market rate and no fees. */
export function useCreateBlankRule(): (pair: CurrencyPair) => CustomRuleInput {
  const getQuote = useQuoteLookup();
  return ({ from, to }) => ({
    from,
    to,
    name: null,
    fixedRate: null,
    // Exchange booths print the direction whose rate is above 1.
    isFixedRateInverted: getQuote({ from, to })?.marketRate.lt(1) ?? false,
    feePct: new Big(0),
    flatFee: new Big(0),
    isActive: true,
  });
}
