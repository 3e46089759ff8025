import Big from 'big.js';

import { buildQuote } from '../buildQuote';
import { getApplicableRules } from '../customRule';

const snapshot = {
  base: 'USD',
  rates: { USD: 1, EUR: 0.8, JPY: 150 },
  rateDates: { EUR: '2027-01-08', JPY: '2027-01-04' },
  fetchedAt: '2027-01-09T10:00:00Z',
};

function createRule(id, from, activatedAt = '2027-01-01') {
  const terms = { fixedRate: null, feePct: new Big(2), flatFee: new Big(0) };
  return { id, from, to: 'USD', isActive: true, activatedAt: new Date(activatedAt), ...terms };
}

it('does not apply a rule to the reverse pair', () => {
  expect(
    buildQuote({ from: 'USD', to: 'JPY' }, snapshot, [createRule('yen', 'JPY')]).rule
  ).toBeNull();
});

it('dates a pair by its older side', () => {
  expect(buildQuote({ from: 'EUR', to: 'JPY' }, snapshot, []).rateDate).toBe('2027-01-04');
});

it('applies only the most recently activated rule on the free tier', () => {
  const rules = [createRule('yen', 'JPY', '2027-01-02'), createRule('euro', 'EUR', '2027-01-05')];

  expect(getApplicableRules(rules, false)).toMatchObject([{ id: 'euro' }]);
});
