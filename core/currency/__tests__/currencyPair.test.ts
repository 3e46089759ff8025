import { pairCodeSchema, replacePairCurrency } from '../currencyPair';

const pair = { from: 'EUR', to: 'USD' };

it('replaces one side of a pair', () => {
  expect(replacePairCurrency(pair, 'to', 'JPY')).toEqual({ from: 'EUR', to: 'JPY' });
});

it('swaps a pair whose sides would become equal', () => {
  expect(replacePairCurrency(pair, 'from', 'USD')).toEqual({ from: 'USD', to: 'EUR' });
});

it.each(['', 'EUR', 'eurusd', 'EURXXX', 'EURUSDJPY'])('rejects the pair code "%s"', (pairCode) => {
  expect(pairCodeSchema.safeParse(pairCode).success).toBe(false);
});
