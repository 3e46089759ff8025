import Big from 'big.js';

/** Exchange booths charge up to about this factor over the market rate. */
const MAX_PLAUSIBLE_FACTOR = 1.15;

export type FixedRateAssessment = 'plausible' | 'reversed' | 'implausible';

function isPlausible(rate: Big, marketRate: Big): boolean {
  return (
    rate.lte(marketRate.times(MAX_PLAUSIBLE_FACTOR)) &&
    rate.times(MAX_PLAUSIBLE_FACTOR).gte(marketRate)
  );
}

/** `reversed` means that the reciprocal of `fixedRate` is near `marketRate`. */
export function assessFixedRate(fixedRate: Big, marketRate: Big): FixedRateAssessment {
  if (isPlausible(fixedRate, marketRate)) return 'plausible';
  return isPlausible(new Big(1).div(fixedRate), marketRate) ? 'reversed' : 'implausible';
}
