import type Big from 'big.js';

import { formatDecimal } from './formatDecimal';

const PERCENT_DECIMALS = 2;

/** Formats up to two decimals without trailing zeros, such as "2.5%". */
export function formatPercent(percent: Big, locale: string): string {
  return `${formatDecimal(percent.round(PERCENT_DECIMALS).toFixed(), locale)}%`;
}

/** Formats a signed change with two decimals, such as "+3.40%". */
export function formatPercentChange(percent: Big, locale: string): string {
  const roundedPercent = percent.round(PERCENT_DECIMALS);
  const magnitude = `${formatDecimal(roundedPercent.abs().toFixed(PERCENT_DECIMALS), locale)}%`;
  if (roundedPercent.eq(0)) return magnitude;
  return (roundedPercent.gt(0) ? '+' : '−') + magnitude;
}
