import { useEntitlementSync } from '~/entity/entitlement';
import { useOfflineSync } from '~/feature/offlineMode';
import { useRateRefresh } from '~/feature/rateRefresh';

/** Keeps the stored data current on every screen. A leaf, so that its updates re-render nothing. */
export function DataSync(): null {
  useRateRefresh();
  useEntitlementSync();
  useOfflineSync();
  return null;
}
