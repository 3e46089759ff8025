import { parsePairCode } from '@core/currency/currencyPair';
import { parsePrice } from '@core/price/parsePrice';

import { findPrintedCurrency } from '../model/price/findPrintedCurrency';

describe('findPrintedCurrency', () => {
  it.each([
    ['nothing without a symbol', '12.50', 'EURUSD', [], null],
    ['nothing for the symbol of the source', '€12.50', 'EURUSD', [], null],
    ['nothing for a symbol that the source shares', '$120', 'MXNEUR', ['USD'], null],
    ['the only currency of a symbol', '฿120', 'EURUSD', [], 'THB'],
    ['the usual currency of $', '$12.50', 'EURGBP', [], 'USD'],
    ['the usual currency of ¥', '¥980', 'EURUSD', [], 'JPY'],
    ['a favourite before the usual currency', '59 kr', 'EURUSD', ['NOK'], 'NOK'],
    ['a foreign favourite before the target', '$120', 'EURUSD', ['USD', 'MXN'], 'MXN'],
  ])('offers %s', (_description, text, pairCode, favoriteCodes, expectedCode) => {
    const { currencyCodes } = parsePrice(text);

    const code = findPrintedCurrency(currencyCodes, parsePairCode(pairCode), favoriteCodes);

    expect(code).toBe(expectedCode);
  });
});
