import { entitlementTable, SINGLE_ROW_ID, type AppDatabase } from '~/shared/database';
import { FREE_ENTITLEMENT, type Entitlement, type StorageServices } from '~/shared/services';

export const ENTITLEMENT_QUERY_KEY = ['entitlement'];

/** Returns the stored entitlement, or the free one once that has expired at `now`. */
export function getEntitlement(database: AppDatabase, now = new Date()): Entitlement {
  const entitlement = database.select().from(entitlementTable).get() ?? FREE_ENTITLEMENT;
  const isExpired = entitlement.expiresAt !== null && entitlement.expiresAt <= now;
  return isExpired ? FREE_ENTITLEMENT : entitlement;
}

export function saveEntitlement(
  { database, queryClient }: StorageServices,
  entitlement: Entitlement
): void {
  database
    .insert(entitlementTable)
    .values({ id: SINGLE_ROW_ID, ...entitlement })
    .onConflictDoUpdate({ target: entitlementTable.id, set: entitlement })
    .run();
  queryClient.setQueryData(ENTITLEMENT_QUERY_KEY, getEntitlement(database));
}
