import { useDatabaseQuery, type Entitlement } from '~/shared/services';

import { ENTITLEMENT_QUERY_KEY, getEntitlement } from '../api/entitlementQueries';

export function useEntitlement(): Entitlement {
  return useDatabaseQuery(ENTITLEMENT_QUERY_KEY, getEntitlement, { isTimeDependent: true });
}
