import Big from 'big.js';
import { mapValues } from 'es-toolkit';

import { getCostBreakdown } from '../getCostBreakdown';

function getBreakdownText(amount, marketRate, { fixedRate = null, feePct, flatFee }) {
  const rule = {
    fixedRate: fixedRate && new Big(fixedRate),
    feePct: new Big(feePct),
    flatFee: new Big(flatFee),
  };
  return mapValues(getCostBreakdown(new Big(amount), new Big(marketRate), rule, 'USD'), String);
}

it('attributes the extra cost to the rate, the fee and the flat fee', () => {
  expect(getBreakdownText('100', '1.1', { fixedRate: '1.2', feePct: '2', flatFee: '3' })).toEqual({
    market: '110',
    rateDifference: '10',
    percentageFee: '2.4',
    flatFee: '3.6',
    paid: '126',
  });
});

it('rounds the parts so that they add up to the rounded total', () => {
  expect(getBreakdownText('1.004', '1', { feePct: '0.4', flatFee: '0.004' })).toEqual({
    market: '1',
    rateDifference: '0',
    percentageFee: '0.01',
    flatFee: '0',
    paid: '1.01',
  });
});
