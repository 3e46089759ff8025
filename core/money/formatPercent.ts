import type Big from 'big.js';

import { formatDecimal } from './formatDecimal';

const PERCENT_DECIMALS = 2;
const CHANGE_SIGNS = { up: '+', down: '−', flat: '' };

/** Formats up to two decimals without trailing zeros, such as "2.5%". */
export function formatPercent(percent: Big, locale: string): string {
  return `${formatDecimal(percent.round(PERCENT_DECIMALS).toFixed(), locale)}%`;
}

/** A change that rounds to 0.00% is flat. */
export function getChangeDirection(percent: Big): keyof typeof CHANGE_SIGNS {
  if (percent.round(PERCENT_DECIMALS).eq(0)) return 'flat';
  return percent.gt(0) ? 'up' : 'down';
}

/** Formats a signed change with two decimals, such as "+3.40%". */
export function formatPercentChange(percent: Big, locale: string): string {
  const magnitude = formatDecimal(percent.abs().toFixed(PERCENT_DECIMALS), locale);
  return `${CHANGE_SIGNS[getChangeDirection(percent)]}${magnitude}%`;
}
