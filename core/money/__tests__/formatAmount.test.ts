import Big from 'big.js';

import { formatAmount } from '../formatAmount';

it.each([
  ['1234.5', 'USD', 'en-US', '$1,234.50'],
  ['1234.5', 'EUR', 'de-DE', '1.234,50\u00a0€'],
  ['1234.5', 'EUR', 'fr-FR', '1\u202f234,50\u00a0€'],
  ['1234567', 'INR', 'en-IN', '₹12,34,567.00'],
  ['27.92', 'CHF', 'en-US', 'CHF\u00a027.92'],
  ['1234.5', 'USD', 'ar-EG', '$1,234.50'],
])('formats %s %s in %s as %s', (amount, currencyCode, locale, expected) => {
  expect(formatAmount(new Big(amount), currencyCode, locale)).toBe(expected);
});

it.each([
  ['4799.5', 'JPY', '¥4,800'],
  ['1.005', 'USD', '$1.01'],
  ['4.75', 'KWD', 'KWD\u00a04.750'],
])('rounds %s half up to the decimals of %s', (amount, currencyCode, expected) => {
  expect(formatAmount(new Big(amount), currencyCode, 'en-US')).toBe(expected);
});

it('keeps digits beyond the precision of a double', () => {
  expect(formatAmount(new Big('123456789012345678.91'), 'USD', 'en-US')).toBe(
    '$123,456,789,012,345,678.91'
  );
});

it('does not display a non-zero amount as zero', () => {
  expect(formatAmount(new Big('0.00003871'), 'USD', 'en-US')).toBe('$0.000039');
});

it('puts the minus sign before the symbol', () => {
  expect(formatAmount(new Big('-1.5'), 'USD', 'en-US')).toBe('−$1.50');
});
