import { useQuery } from '@tanstack/react-query';

import { useServices, type AppServices, type Entitlement } from '~/shared/services';

import { saveEntitlement } from '../api/entitlementQueries';

/** Stores the vendor's entitlement. When the vendor is unreachable, the stored one stays. */
export async function syncEntitlement(services: AppServices): Promise<Entitlement> {
  const entitlement = await services.billing.getEntitlement();
  saveEntitlement(services, entitlement);
  return entitlement;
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
