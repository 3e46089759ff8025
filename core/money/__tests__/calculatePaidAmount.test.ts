import Big from 'big.js';

import { calculatePaidAmount } from '../calculatePaidAmount';

const noFees = { fixedRate: null, feePct: new Big(0), flatFee: new Big(0) };

it.each([
  ['a percentage fee', { feePct: new Big('2.5') }, '112.75'],
  ['a fixed rate instead of the market rate', { fixedRate: new Big('1.2') }, '120'],
  ['a flat fee in the source currency', { flatFee: new Big(3) }, '113.3'],
  ['no percentage fee to the flat fee', { feePct: new Big(10), flatFee: new Big(10) }, '132'],
])('applies %s', (_title, parameters, expected) => {
  const paidAmount = calculatePaidAmount(new Big(100), new Big('1.1'), {
    ...noFees,
    ...parameters,
  });

  expect(paidAmount.toFixed()).toBe(expected);
});
