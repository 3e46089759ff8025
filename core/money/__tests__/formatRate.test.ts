import Big from 'big.js';

import { formatRate, formatRateEquation } from '../formatRate';

it.each([
  ['151.3', '151.30'],
  ['1.086957', '1.0870'],
  ['9.999996', '10.000'],
  ['0.00003871', '0.000038710'],
  ['1700123.4', '1,700,123'],
])('formats the rate %s as %s', (rate, expected) => {
  expect(formatRate(new Big(rate), 'en-US')).toBe(expected);
});

it('inverts an equation whose rate is below 1', () => {
  const equation = formatRateEquation({ from: 'JPY', to: 'USD' }, new Big('0.008'), 'en-US');

  expect(equation).toBe('1 USD = 125.00 JPY');
});
