import type Big from 'big.js';

/** What a bank, a card or an exchange booth charges for one currency pair. */
export interface RuleParameters {
  /** Target units per source unit; `null` follows the market. */
  fixedRate: Big | null;
  feePct: Big;
  /** In the source currency, charged once per payment. */
  flatFee: Big;
}

/** Returns the target-currency cost of one payment of `amount` in the source currency. */
export function calculatePaidAmount(
  amount: Big,
  marketRate: Big,
  { fixedRate, feePct, flatFee }: RuleParameters
): Big {
  const percentageFee = amount.times(feePct).div(100);
  return amount
    .plus(percentageFee)
    .plus(flatFee)
    .times(fixedRate ?? marketRate);
}
