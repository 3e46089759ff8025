import Big from 'big.js';

import { seemsToOmitThousands } from '../omittedThousands';

const RATES = { USD: 1, JPY: 150, KRW: 1400, VND: 25000 };

it.each([
  [[45, 60, 120], 'VND', true],
  [[9.5], 'KRW', true],
  [[45000, 60000, 2], 'VND', false],
  [[100, 50], 'JPY', false],
  [[0, -5], 'VND', false],
  [[45], 'IDR', false],
])('judges %j in %s as %s', (amounts, currencyCode, expected) => {
  const prices = amounts.map((amount) => new Big(amount));

  expect(seemsToOmitThousands(prices, currencyCode, RATES)).toBe(expected);
});
