import { getNumberFormat } from './getNumberFormat';

const GROUP_BOUNDARY_PATTERNS = {
  2: /\B(?=(\d{2})*\d{3}$)/g,
  3: /\B(?=(\d{3})+$)/g,
};

/**
 * Applies the separators of `locale` to `decimalText` such as `1234.50`. It keeps every digit,
 * whereas Intl.NumberFormat converts to a double first.
 */
export function formatDecimal(decimalText: string, locale: string): string {
  const { decimalMark, groupSeparator, upperGroupSize } = getNumberFormat(locale);
  const [integerDigits = '', fractionDigits] = decimalText.split('.');
  const groupedDigits = integerDigits.replace(
    GROUP_BOUNDARY_PATTERNS[upperGroupSize],
    groupSeparator
  );
  return fractionDigits === undefined
    ? groupedDigits
    : groupedDigits + decimalMark + fractionDigits;
}

/** Returns `decimalText` as a number field shows it: the locale's decimal mark and no grouping. */
export function formatEditableDecimal(decimalText: string, locale: string): string {
  return decimalText.replace('.', getNumberFormat(locale).decimalMark);
}
