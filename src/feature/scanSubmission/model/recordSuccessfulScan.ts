import { incrementUsage } from '~/entity/entitlement';
import type { Scan } from '~/entity/scan';
import { updateSettings } from '~/entity/settings';
import type { StorageServices } from '~/shared/services';

/** Counts `scan` against the weekly quota and keeps its currency as the hint for the next one. */
export function recordSuccessfulScan(services: StorageServices, scan: Scan): void {
  incrementUsage(services, 'aiScans');
  if (!scan.isCurrencyUnknown) updateSettings(services, { lastSourceCurrency: scan.pair.from });
}
