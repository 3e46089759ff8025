import Big from 'big.js';

import { formatPercent, formatPercentChange } from '../formatPercent';

it('formats a percentage without trailing zeros', () => {
  expect(formatPercent(new Big('2.500'), 'de-DE')).toBe('2,5%');
});

it.each([
  ['3.4', '+3.40%'],
  ['-0.125', '−0.13%'],
  ['-0.001', '0.00%'],
])('formats the change %s as %s', (percent, expected) => {
  expect(formatPercentChange(new Big(percent), 'en-US')).toBe(expected);
});
