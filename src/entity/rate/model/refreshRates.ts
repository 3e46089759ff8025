import type { AppServices } from '~/shared/services';

import { fetchRates } from '../api/fetchRates';
import { saveRateSnapshot, type RateSnapshot } from '../api/rateSnapshotQueries';

/** Downloads and stores the latest rates. A failure rejects and keeps the stored snapshot. */
export async function refreshRates(services: AppServices): Promise<RateSnapshot> {
  const snapshot = { ...(await fetchRates(services.apiClient)), receivedAt: new Date() };
  saveRateSnapshot(services, snapshot);
  return snapshot;
}
