import type Big from 'big.js';

import { calculatePaidAmount } from '@core/money/calculatePaidAmount';
import { getRuleParameters, type CustomRule } from '@core/money/customRule';

import type { SamplePayment } from './useSamplePayment';

export interface RankedRule {
  rule: CustomRule;
  cost: Big | null;
  isCheapest: boolean;
}

/** Orders the rules of one pair by the cost of `payment`. A cheapest rule beats at least one other. */
export function rankRules(rules: CustomRule[], payment: SamplePayment | null): RankedRule[] {
  if (!payment) return rules.map((rule) => ({ rule, cost: null, isCheapest: false }));

  const pricedRules = rules
    .map((rule) => ({
      rule,
      cost: calculatePaidAmount(payment.amount, payment.marketRate, getRuleParameters(rule)),
    }))
    .sort((first, second) => first.cost.cmp(second.cost));
  const costs = pricedRules.map(({ cost }) => cost);
  return pricedRules.map(({ rule, cost }) => ({
    rule,
    cost,
    isCheapest: costs.every((other) => cost.lte(other)) && costs.some((other) => cost.lt(other)),
  }));
}
