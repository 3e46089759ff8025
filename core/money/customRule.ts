import Big from 'big.js';

import type { CurrencyPair } from '../currency/currencyPair';
import { getFeatureLimit } from '../featureLimits';
import type { RuleParameters } from './calculatePaidAmount';

/** The values of a custom rule as the user typed them. */
export interface CustomRuleInput extends CurrencyPair {
  name: string | null;
  fixedRate: Big | null;
  /** True when `fixedRate` is source units per target unit, as in "1 USD = 148 JPY" for JPY to USD. */
  isFixedRateInverted: boolean;
  feePct: Big;
  flatFee: Big;
  isActive: boolean;
}

export interface CustomRule extends CustomRuleInput {
  id: string;
  activatedAt: Date | null;
}

export function getRuleParameters(rule: CustomRuleInput): RuleParameters {
  const { fixedRate, isFixedRateInverted, feePct, flatFee } = rule;
  const directRate = fixedRate && isFixedRateInverted ? new Big(1).div(fixedRate) : fixedRate;
  return { fixedRate: directRate, feePct, flatFee };
}

/** Returns the active rules that the tier allows. After Pro expires, the last activated one remains. */
export function getApplicableRules(rules: CustomRule[], isPro: boolean): CustomRule[] {
  return rules
    .filter((rule) => rule.isActive)
    .sort((first, second) => Number(second.activatedAt) - Number(first.activatedAt))
    .slice(0, getFeatureLimit('customRules', isPro));
}
