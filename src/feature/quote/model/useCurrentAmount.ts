import Big from 'big.js';

import { useConvertInput, type ConvertInput } from '~/entity/convertInput';

import { useTravelPair } from './useTravelPair';

const DEFAULT_AMOUNT = new Big(100);

/** Returns the amount on the Convert screen, which starts as 100 of a foreign currency. */
export function useCurrentAmount(): ConvertInput {
  const { from } = useTravelPair();
  return useConvertInput() ?? { currencyCode: from, amount: DEFAULT_AMOUNT };
}
