import type { CustomRule } from '@core/money/customRule';
import { useDatabaseQuery } from '~/shared/services';

import { CUSTOM_RULES_QUERY_KEY, getCustomRules } from '../api/customRuleQueries';

export function useCustomRules(): CustomRule[] {
  return useDatabaseQuery(CUSTOM_RULES_QUERY_KEY, getCustomRules);
}
