import { useDatabaseQuery } from '~/shared/services';

import type { Usage } from './getCurrentUsage';
import { getUsage, USAGE_QUERY_KEY } from '../api/usageQueries';

export function useUsage(): Usage {
  return useDatabaseQuery(USAGE_QUERY_KEY, getUsage, { isTimeDependent: true });
}
