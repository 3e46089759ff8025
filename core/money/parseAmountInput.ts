import type Big from 'big.js';

import { getNumberFormat } from './getNumberFormat';
import { parseDecimal } from './parseDecimal';
import { findPrices } from '../price/findPrices';
import { INVISIBLE_MARK } from '../price/notation/patternParts';
import { normalizeCharacters } from '../text/normalizeCharacters';

const INVISIBLE_MARK_PATTERN = new RegExp(INVISIBLE_MARK, 'g');
const PLAIN_NUMBER_PATTERN = /^(?:[=≈+] ?)?(-?)([\d., ']+)$/;

/**
 * Parses a typed or pasted amount; `locale` only decides whether a bare `1,250` is 1250 or 1.25.
 * Returns `null` for text without exactly one amount, and above `MAX_INTEGER_DIGITS`.
 */
export function parseAmountInput(text: string, locale: string): Big | null {
  const visibleText = normalizeCharacters(text).replace(INVISIBLE_MARK_PATTERN, '').trim();
  const [, sign, numberText] = PLAIN_NUMBER_PATTERN.exec(visibleText) ?? [];
  if (numberText === undefined) {
    const [price, ...otherPrices] = findPrices(visibleText);
    return price && otherPrices.length === 0 ? price.amount : null;
  }

  const decimal = parseDecimal(numberText, getNumberFormat(locale).decimalMark);
  if (!decimal) return null;
  return sign ? decimal.value.neg() : decimal.value;
}
