import type Big from 'big.js';

import { formatDecimal } from './formatDecimal';
import { getNumberFormat } from './getNumberFormat';
import { roundAmount } from './roundAmount';
import { getCurrency } from '../currency/catalog';

const NO_BREAK_SPACE = '\u00a0';

export interface CurrencyAffixes {
  prefix: string;
  suffix: string;
}

/** Returns the text that `locale` puts before and after an amount of `currencyCode`. */
export function getCurrencyAffixes(currencyCode: string, locale: string): CurrencyAffixes {
  const { symbol } = getCurrency(currencyCode);
  if (getNumberFormat(locale).isSymbolAfterNumber) {
    return { prefix: '', suffix: NO_BREAK_SPACE + symbol };
  }
  const isAbbreviation = /[A-Za-z.]$/.test(symbol);
  return { prefix: isAbbreviation ? symbol + NO_BREAK_SPACE : symbol, suffix: '' };
}

/** Formats unsigned `decimalText` with its own digits, such as "€25" or "€25.5". */
export function formatTypedAmount(
  decimalText: string,
  currencyCode: string,
  locale: string
): string {
  const { prefix, suffix } = getCurrencyAffixes(currencyCode, locale);
  return prefix + formatDecimal(decimalText, locale) + suffix;
}

export function formatAmount(amount: Big, currencyCode: string, locale: string): string {
  const sign = amount.lt(0) ? '−' : '';
  return sign + formatTypedAmount(roundAmount(amount.abs(), currencyCode), currencyCode, locale);
}
