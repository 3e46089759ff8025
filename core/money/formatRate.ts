import Big from 'big.js';

import { formatDecimal } from './formatDecimal';
import { swapPair, type CurrencyPair } from '../currency/currencyPair';

const RATE_SIGNIFICANT_DIGITS = 5;

/** Formats five significant digits, or every integer digit of a larger rate. */
export function formatRate(rate: Big, locale: string): string {
  const exponent = rate.prec(RATE_SIGNIFICANT_DIGITS).e;
  const decimals = Math.max(0, RATE_SIGNIFICANT_DIGITS - 1 - exponent);
  return formatDecimal(rate.toFixed(decimals), locale);
}

/** Returns `pair` and its `rate` in the direction whose rate is at least 1. */
export function orientRate(pair: CurrencyPair, rate: Big): { pair: CurrencyPair; rate: Big } {
  return rate.gte(1) ? { pair, rate } : { pair: swapPair(pair), rate: new Big(1).div(rate) };
}

/** Formats an equation such as "1 USD = 151.30 JPY", oriented by `orientRate`. */
export function formatRateEquation(pair: CurrencyPair, rate: Big, locale: string): string {
  const oriented = orientRate(pair, rate);
  return `1 ${oriented.pair.from} = ${formatRate(oriented.rate, locale)} ${oriented.pair.to}`;
}
