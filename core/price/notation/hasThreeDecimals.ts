import { WORD_END } from './patternParts';
import { CURRENCIES } from '../../currency/catalog';
import { matchAt } from '../../text/matchAt';

const THREE_DECIMAL_CODES = new Set(
  CURRENCIES.filter(({ decimals }) => decimals === 3).map(({ code }) => code)
);

/** In these currencies fuel is priced to a tenth of a cent, and never costs thousands. */
const FUEL_CURRENCY_CODES = new Set(['AUD', 'BRL', 'CAD', 'CHF', 'EUR', 'GBP', 'NZD', 'USD']);
const FUEL_UNIT = `(?:l|lt|ltr|liter|litre|litro|gal|gallon)${WORD_END}`;
const FUEL_PRICE_PATTERN = new RegExp(`\\d[.,]\\d{3}\\D{0,5}(?:/ ?|per )${FUEL_UNIT}`, 'iy');

/** Returns whether three digits after one separator are decimals in the number at `numberStart`. */
export function hasThreeDecimals(text: string, numberStart: number, currencyCode: string): boolean {
  return (
    THREE_DECIMAL_CODES.has(currencyCode) ||
    (FUEL_CURRENCY_CODES.has(currencyCode) &&
      matchAt(FUEL_PRICE_PATTERN, text, numberStart) !== null)
  );
}
