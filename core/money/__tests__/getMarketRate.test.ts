import { getMarketRate } from '../getMarketRate';

const rates = { USD: 1, EUR: 0.8, JPY: 150 };

it('divides the target rate by the source rate', () => {
  expect(getMarketRate(rates, { from: 'EUR', to: 'JPY' }).toFixed()).toBe('187.5');
});

it('returns null when a currency has no rate', () => {
  expect(getMarketRate(rates, { from: 'EUR', to: 'THB' })).toBeNull();
});

it('returns 1 for identical currencies without a snapshot', () => {
  expect(getMarketRate({}, { from: 'THB', to: 'THB' }).toFixed()).toBe('1');
});
