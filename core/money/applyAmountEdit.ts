import { MAX_INTEGER_DIGITS } from './amountLimits';
import { formatEditableDecimal } from './formatDecimal';
import { getNumberFormat } from './getNumberFormat';
import { parseAmountInput } from './parseAmountInput';
import { normalizeCharacters } from '../text/normalizeCharacters';

const MAX_FRACTION_DIGITS = 12;

/** Counts the characters of `editedText` outside the prefix and suffix that it shares with `previousText`. */
function countInsertedCharacters(previousText: string, editedText: string): number {
  const maxSharedLength = Math.min(previousText.length, editedText.length);
  let prefixLength = 0;
  while (
    prefixLength < maxSharedLength &&
    previousText[prefixLength] === editedText[prefixLength]
  ) {
    prefixLength++;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < maxSharedLength &&
    previousText.at(-1 - suffixLength) === editedText.at(-1 - suffixLength)
  ) {
    suffixLength++;
  }
  return editedText.length - prefixLength - suffixLength;
}

function applyKeystroke(previousText: string, editedText: string, locale: string): string | null {
  const text = normalizeCharacters(editedText);
  if (/[^\d.,]/.test(text)) return null;

  // A decimal pad offers a dot or a comma regardless of the locale; either is the decimal mark.
  const [integerDigits = '', fractionDigits, ...surplusParts] = text.split(/[.,]/);
  if (integerDigits.length > MAX_INTEGER_DIGITS) return null;
  if (fractionDigits === undefined) return integerDigits;
  if (surplusParts.length > 0 || fractionDigits.length > MAX_FRACTION_DIGITS) return previousText;
  return integerDigits + getNumberFormat(locale).decimalMark + fractionDigits;
}

/**
 * Returns the text of a number field after a keystroke or a paste changed `previousText` to
 * `editedText`, or `null` when the result is not a number of at most `MAX_INTEGER_DIGITS` digits.
 */
export function applyAmountEdit(
  previousText: string,
  editedText: string,
  locale: string
): string | null {
  if (countInsertedCharacters(previousText, editedText) <= 1) {
    return applyKeystroke(previousText, editedText, locale);
  }
  const pastedAmount = parseAmountInput(editedText, locale);
  return pastedAmount && formatEditableDecimal(pastedAmount.abs().toFixed(), locale);
}
