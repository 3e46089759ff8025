import { useMemo } from 'react';

import { getApplicableRules, type CustomRule } from '@core/money/customRule';
import { useCustomRules } from '~/entity/customRule';
import { useEntitlement } from '~/entity/entitlement';

/** Returns the rules that apply on the user's tier, most recently activated first. */
export function useApplicableRules(): CustomRule[] {
  const rules = useCustomRules();
  const { isPro } = useEntitlement();
  return useMemo(() => getApplicableRules(rules, isPro), [rules, isPro]);
}
