import type Big from 'big.js';
import { useState } from 'react';

import { seemsToOmitThousands, THOUSANDS_FACTOR } from '@core/money/omittedThousands';
import { useRateSnapshot } from '~/entity/rate';

import { CENTS_PER_UNIT, mayHaveMergedCents } from './mayHaveMergedCents';
import type { LivePrice } from './readLivePrice';

/** A correction of a price's magnitude that the user can switch on. */
export interface PriceScale {
  kind: 'thousands' | 'cents';
  scaledAmount: Big;
  isOn: boolean;
  setIsOn(isOn: boolean): void;
}

/**
 * Returns the correction that `price` may need. Thousands stay on for the currency. Cents apply to
 * one amount only, because 199 is as plausible a price as 1.99.
 */
export function usePriceScale(price: LivePrice | null, sourceCode: string): PriceScale | null {
  const rates = useRateSnapshot()?.rates ?? {};
  const [codeInThousands, setCodeInThousands] = useState<string | null>(null);
  const [amountInCents, setAmountInCents] = useState<Big | null>(null);
  if (!price) return null;

  if (seemsToOmitThousands([price.amount], sourceCode, rates)) {
    return {
      kind: 'thousands',
      scaledAmount: price.amount.times(THOUSANDS_FACTOR),
      isOn: codeInThousands === sourceCode,
      setIsOn: (isOn) => setCodeInThousands(isOn ? sourceCode : null),
    };
  }
  if (mayHaveMergedCents(price, sourceCode, rates)) {
    return {
      kind: 'cents',
      scaledAmount: price.amount.div(CENTS_PER_UNIT),
      isOn: amountInCents?.eq(price.amount) ?? false,
      setIsOn: (isOn) => setAmountInCents(isOn ? price.amount : null),
    };
  }
  return null;
}
