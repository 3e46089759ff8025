import Big from 'big.js';

import type { CurrencyPair } from '@core/currency/currencyPair';
import { roundAmount } from '@core/money/roundAmount';
import { useCurrentAmount, useQuote } from '~/feature/quote';

const FALLBACK_AMOUNT = new Big(100);

export interface SamplePayment {
  /** In the source currency. */
  amount: Big;
  marketRate: Big;
}

/** Returns the Convert screen's amount as a payment of `pair`, or `null` without a market rate. */
export function useSamplePayment(pair: CurrencyPair): SamplePayment | null {
  const { amount, currencyCode } = useCurrentAmount();
  const sourceQuote = useQuote({ from: currencyCode, to: pair.from });
  const quote = useQuote(pair);
  if (!quote) return null;

  const sourceAmount =
    sourceQuote && amount.gt(0) ? amount.times(sourceQuote.marketRate) : FALLBACK_AMOUNT;
  return { amount: new Big(roundAmount(sourceAmount, pair.from)), marketRate: quote.marketRate };
}
