import Big from 'big.js';

import { MAX_INTEGER_DIGITS } from './amountLimits';

const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}(?:(?:[., '/]\d{3})+|(?:,\d{2})+,\d{3})$/;
const DIGITS_PATTERN = /^\d*$/;
const NON_DIGIT_PATTERN = /\D/g;

export interface ParsedDecimal {
  value: Big;
  hasFraction: boolean;
}

function findDecimalMarkIndex(text: string, preferredDecimalMarks: string): number {
  const markIndex = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  if (markIndex === -1) return text.length;
  if (!GROUPED_INTEGER_PATTERN.test(text)) return markIndex;

  const mark = text.charAt(markIndex);
  // An apostrophe decides nothing: Latin America prints it after the millions, as in 1'250.000.
  const earlierSeparators = text.slice(0, markIndex).replace(/[\d']/g, '');
  const isDecimalMark = earlierSeparators
    ? !earlierSeparators.includes(mark)
    : preferredDecimalMarks.includes(mark);
  return isDecimalMark ? markIndex : text.length;
}

/**
 * Parses unsigned ASCII digits with the separators of any locale. A single separator before three
 * digits, as in `1,250`, groups thousands unless it is one of `preferredDecimalMarks`.
 */
export function parseDecimal(text: string, preferredDecimalMarks = ''): ParsedDecimal | null {
  const markIndex = findDecimalMarkIndex(text, preferredDecimalMarks);
  const integerText = text.slice(0, markIndex);
  const fractionDigits = text.slice(markIndex + 1);
  const isWellFormed =
    (DIGITS_PATTERN.test(integerText) || GROUPED_INTEGER_PATTERN.test(integerText)) &&
    DIGITS_PATTERN.test(fractionDigits);
  if (!isWellFormed || integerText + fractionDigits === '') return null;

  const value = new Big(`0${integerText.replace(NON_DIGIT_PATTERN, '')}.${fractionDigits}0`);
  return value.e < MAX_INTEGER_DIGITS ? { value, hasFraction: fractionDigits !== '' } : null;
}
