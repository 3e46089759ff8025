import type Big from 'big.js';

import { getCurrency } from '../currency/catalog';

const SMALL_AMOUNT_SIGNIFICANT_DIGITS = 2;

/**
 * Returns `amount` as dot-decimal text with the currency's decimals. A non-zero amount that would
 * round to zero keeps two significant digits instead.
 */
export function roundAmount(amount: Big, currencyCode: string): string {
  const { decimals } = getCurrency(currencyCode);
  const roundsToZero = !amount.eq(0) && amount.round(decimals).eq(0);
  return roundsToZero
    ? amount.prec(SMALL_AMOUNT_SIGNIFICANT_DIGITS).toFixed()
    : amount.toFixed(decimals);
}
