import { memoize } from 'es-toolkit';

export interface NumberFormat {
  decimalMark: '.' | ',';
  groupSeparator: string;
  /** The size of each group above the thousands: 2 in India (12,34,567), otherwise 3. */
  upperGroupSize: 2 | 3;
  isSymbolAfterNumber: boolean;
}

// Hermes on iOS returns only formatted strings, so the conventions are read from samples.
function readNumberFormat(locale: string): NumberFormat {
  const numberSample = new Intl.NumberFormat(locale).format(1234567.8);
  const priceSample = new Intl.NumberFormat(locale, { style: 'currency', currency: 'EUR' }).format(
    1
  );
  return {
    decimalMark: numberSample.endsWith(',8') ? ',' : '.',
    groupSeparator: /4(\D)5/.exec(numberSample)?.[1] ?? ',',
    upperGroupSize: /^12\D/.test(numberSample) ? 2 : 3,
    isSymbolAfterNumber: priceSample.startsWith('1'),
  };
}

export const getNumberFormat: (locale: string) => NumberFormat = memoize(readNumberFormat);
