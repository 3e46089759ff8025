import Big from 'big.js';

/** Adds `amounts`, where `null` counts as zero. */
export function sumAmounts(amounts: (Big | null)[]): Big {
  return amounts.reduce<Big>((sum, amount) => sum.plus(amount ?? 0), new Big(0));
}
