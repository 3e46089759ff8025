import { useQuery } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit';

import { useServices, type AppServices, type Entitlement } from '~/shared/services';

import { getEntitlement, saveEntitlement } from '../api/entitlementQueries';

/** Stores the vendor's entitlement. When the vendor is unreachable, the stored one stays. */
export async function syncEntitlement(services: AppServices): Promise<Entitlement> {
  const { billing, database } = services;
  const previousEntitlement = getEntitlement(database);
  const entitlement = await billing.getEntitlement();
  // A purchase that completed during the request is newer than the response.
  if (isEqual(getEntitlement(database), previousEntitlement))
    saveEntitlement(services, entitlement);
  return getEntitlement(database);
}

/** Syncs at launch, on return to the foreground and on reconnect. */
export function useEntitlementSync(): void {
  const services = useServices();
  useQuery({
    queryKey: ['entitlementSync'],
    queryFn: () => syncEntitlement(services),
    notifyOnChangeProps: [],
  });
}
