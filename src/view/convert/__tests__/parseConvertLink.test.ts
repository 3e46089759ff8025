import Big from 'big.js';

import { parseConvertLink } from '../model/parseConvertLink';

it('parses a lower-case pair without an amount', () => {
  expect(parseConvertLink({ pair: 'eurusd' })).toEqual({ pair: { from: 'EUR', to: 'USD' } });
});

it.each(['25', '-7.5', '33.33333333333333333333'])('parses the amount %s', (amount) => {
  expect(parseConvertLink({ pair: 'EURUSD', amount }).amount).toEqual(new Big(amount));
});

it.each([
  { pair: 'EURXXX' },
  { pair: 'EUR' },
  { pair: ['EURUSD', 'GBPUSD'] },
  { amount: '25' },
  { pair: 'EURUSD', amount: '1,250' },
  { pair: 'EURUSD', amount: '1e999999' },
  { pair: 'EURUSD', amount: '1234567890123456' },
])('rejects %j', (parameters) => {
  expect(parseConvertLink(parameters)).toBeNull();
});
