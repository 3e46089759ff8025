import { MAX_INTEGER_DIGITS } from './amountLimits';
import { formatEditableDecimal } from './formatDecimal';
import { getNumberFormat } from './getNumberFormat';
import { parseAmountInput } from './parseAmountInput';
import { normalizeCharacters } from '../text/normalizeCharacters';

const MAX_FRACTION_DIGITS = 12;

/** Digits with at most the decimal mark of `locale` mean the same whether typed or pasted. */
function isFieldText(text: string, locale: string): boolean {
  return /^\d*$/.test(text.replace(getNumberFormat(locale).decimalMark, ''));
}

/** A keystroke replaces the whole text by one character, or inserts one character. */
function isKeystroke(previousText: string, editedText: string): boolean {
  if (editedText.length !== previousText.length + 1) return editedText.length === 1;

  const previous = previousText.replaceAll(',', '.');
  const edited = editedText.replaceAll(',', '.');
  return [...edited].some(
    (_character, index) => edited.slice(0, index) + edited.slice(index + 1) === previous
  );
}

function applyKeystroke(previousText: string, editedText: string, locale: string): string | null {
  const text = normalizeCharacters(editedText);
  if (/[^\d.,]/.test(text)) return null;

  // A decimal pad offers a dot or a comma regardless of the locale; either is the decimal mark.
  const [integerDigits = '', fractionDigits, ...surplusParts] = text.split(/[.,]/);
  if (integerDigits.length > MAX_INTEGER_DIGITS) return null;
  if (fractionDigits === undefined) return integerDigits;
  if (surplusParts.length > 0) return previousText;
  const { decimalMark } = getNumberFormat(locale);
  return integerDigits + decimalMark + fractionDigits.slice(0, MAX_FRACTION_DIGITS);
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
  if (isFieldText(editedText, locale) || isKeystroke(previousText, editedText)) {
    return applyKeystroke(previousText, editedText, locale);
  }
  const pastedAmount = parseAmountInput(editedText, locale);
  return pastedAmount && formatEditableDecimal(pastedAmount.abs().toFixed(), locale);
}
