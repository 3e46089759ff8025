import Big from 'big.js';

import { calculatePaidAmount, type RuleParameters } from './calculatePaidAmount';
import { roundAmount } from './roundAmount';

const ZERO = new Big(0);

interface CostBreakdown {
  market: Big;
  /** Negative when the fixed rate is better than the market's. */
  rateDifference: Big;
  percentageFee: Big;
  flatFee: Big;
  paid: Big;
}

/** Splits a payment into parts that add up as displayed in `targetCurrency`. */
export function getCostBreakdown(
  amount: Big,
  marketRate: Big,
  rule: RuleParameters,
  targetCurrency: string
): CostBreakdown {
  function getRoundedCost(overrides: Partial<RuleParameters>): Big {
    const cost = calculatePaidAmount(amount, marketRate, { ...rule, ...overrides });
    return new Big(roundAmount(cost, targetCurrency));
  }

  const market = getRoundedCost({ fixedRate: null, feePct: ZERO, flatFee: ZERO });
  const withoutFees = getRoundedCost({ feePct: ZERO, flatFee: ZERO });
  const withoutFlatFee = getRoundedCost({ flatFee: ZERO });
  const paid = getRoundedCost({});
  return {
    market,
    rateDifference: withoutFees.minus(market),
    percentageFee: withoutFlatFee.minus(withoutFees),
    flatFee: paid.minus(withoutFlatFee),
    paid,
  };
}
