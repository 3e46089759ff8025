import { getMarketRate, type BaseRates } from '@core/money/getMarketRate';

import type { TypedInput } from './convertDraft';

/** Returns the unrounded value of `input` in `baseCode`, or the same number when it has no rate. */
export function rebaseInput(input: TypedInput, baseCode: string, rates: BaseRates): TypedInput {
  if (input.currencyCode === baseCode) return input;

  // Dividing by the rate that the previous base row now multiplies by keeps all of its digits.
  const inverseRate = getMarketRate(rates, { from: baseCode, to: input.currencyCode });
  return { currencyCode: baseCode, amount: input.amount.div(inverseRate ?? 1) };
}
