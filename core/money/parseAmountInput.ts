import type Big from 'big.js';

import { getNumberFormat } from './getNumberFormat';
import { parseDecimal } from './parseDecimal';
import { findPrices } from '../price/findPrices';
import { normalizeCharacters } from '../text/normalizeCharacters';

const PLAIN_NUMBER_PATTERN = /^(-?)([\d., ']+)$/;

/**
 * Parses a typed or pasted amount; `locale` only decides whether `1,250` is 1250 or 1.25.
 * Returns `null` for text without exactly one amount, and above `MAX_INTEGER_DIGITS`.
 */
export function parseAmountInput(text: string, locale: string): Big | null {
  const [, sign, numberText] = PLAIN_NUMBER_PATTERN.exec(normalizeCharacters(text).trim()) ?? [];
  if (numberText === undefined) {
    const [price, ...otherPrices] = findPrices(text);
    return price && otherPrices.length === 0 ? price.amount : null;
  }

  const decimal = parseDecimal(numberText, getNumberFormat(locale).decimalMark);
  if (!decimal) return null;
  return sign ? decimal.value.neg() : decimal.value;
}
