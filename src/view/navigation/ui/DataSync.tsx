import { useEntitlementSync } from '~/entity/entitlement';
import { useLaunchCleanup } from '~/entity/history';
import { useOfflineSync } from '~/feature/offlineMode';
import { useRateRefresh } from '~/feature/rateRefresh';
import { usePhotoRecovery } from '~/feature/scanSubmission';
import { useWidgetSnapshotSync } from '~/feature/widgetSnapshot';

/** Keeps the stored data current on every screen. A leaf, so that its updates re-render nothing. */
export function DataSync(): null {
  useRateRefresh();
  useEntitlementSync();
  useLaunchCleanup();
  usePhotoRecovery();
  useOfflineSync();
  useWidgetSnapshotSync();
  return null;
}
