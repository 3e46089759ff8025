import { SUPERSCRIPT_DIGITS } from './patternParts';

/** Returns the text for `digits` printed small after an integer: cents, or a group of three. */
export function formatSmallDigits(digits: string): string {
  if (digits.length === 3) return `.${digits}`;
  return digits.replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS.charAt(Number(digit)));
}
