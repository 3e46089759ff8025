import Big from 'big.js';

import type { Plan } from '~/shared/services';

export const MONTHS_PER_YEAR = 12;

/** Returns the whole percentage that the yearly plan saves over twelve months, or `null` for none. */
export function getYearlySavingPercent(plans: Plan[]): Big | null {
  const monthlyPlan = plans.find(({ id }) => id === 'monthly');
  const yearlyPlan = plans.find(({ id }) => id === 'yearly');
  if (!monthlyPlan || !yearlyPlan) return null;

  const twelveMonthPrice = new Big(monthlyPlan.price).times(MONTHS_PER_YEAR);
  const saving = twelveMonthPrice.minus(yearlyPlan.price);
  return saving.gt(0) ? saving.div(twelveMonthPrice).times(100).round(0, Big.roundDown) : null;
}
