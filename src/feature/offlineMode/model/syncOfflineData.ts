import { getFavorites } from '~/entity/currency';
import { getEntitlement } from '~/entity/entitlement';
import { getRateSnapshot, refreshRates } from '~/entity/rate';
import { deleteStoredSeries, syncStoredSeries } from '~/entity/rateHistory';
import { getSettings } from '~/entity/settings';
import type { AppServices } from '~/shared/services';

import { setDownloadProgress } from './downloadProgress';
import { isOfflineModeActive, OFFLINE_RANGE } from './offlinePolicy';

/** Stores the rates and the favourites' history while offline mode is active, else deletes that history. */
export async function syncOfflineData(services: AppServices, signal?: AbortSignal): Promise<void> {
  const { database, queryClient } = services;
  if (!isOfflineModeActive(getSettings(database), getEntitlement(database))) {
    deleteStoredSeries(services, OFFLINE_RANGE);
    return;
  }

  setDownloadProgress(queryClient, 0);
  const snapshot = getRateSnapshot(database) ?? (await refreshRates(services));
  await syncStoredSeries(services, {
    range: OFFLINE_RANGE,
    currencyCodes: getFavorites(database),
    ratesFetchedAt: snapshot.fetchedAt,
    signal,
    onProgress: (progress) => setDownloadProgress(queryClient, progress),
  });
}
