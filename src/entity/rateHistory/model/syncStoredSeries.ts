import { difference, limitAsync } from 'es-toolkit';

import type { HistoryRange } from '@core/api/history';
import { BASE_CURRENCY } from '@core/rate/dailyRate';
import type { AppServices } from '~/shared/services';

import { getSeriesCodes } from './getSeriesCodes';
import { fetchRateHistory } from '../api/fetchRateHistory';
import {
  deleteStoredSeries,
  getCurrentSeriesCodes,
  invalidateSeries,
  saveSeries,
} from '../api/rateSeriesQueries';

const MAX_CONCURRENT_DOWNLOADS = 4;

interface SeriesSyncOptions {
  /** Each range is a separate store with one caller. */
  range: HistoryRange;
  currencyCodes: string[];
  /** The `fetchedAt` of the current rate snapshot. */
  ratesFetchedAt: string;
  signal?: AbortSignal;
  /** Called after each download with the completed fraction, up to 1. */
  onProgress?(progress: number): void;
}

/**
 * Downloads the missing and outdated series of `currencyCodes` and deletes all others of `range`.
 * A failed download keeps its stored series, and rejects once the others have settled.
 */
export async function syncStoredSeries(
  services: AppServices,
  { range, currencyCodes, ratesFetchedAt, signal, onProgress }: SeriesSyncOptions
): Promise<void> {
  const { apiClient, database } = services;
  deleteStoredSeries(services, range, currencyCodes);

  const currentCodes = getCurrentSeriesCodes(database, range, ratesFetchedAt);
  const outdatedCodes = difference(getSeriesCodes(currencyCodes), currentCodes);
  if (outdatedCodes.length === 0) return;

  let downloadedCount = 0;
  async function downloadSeries(currencyCode: string): Promise<void> {
    const pair = { from: BASE_CURRENCY, to: currencyCode };
    const points = await fetchRateHistory(apiClient, pair, range, signal);
    saveSeries(database, { currencyCode, range, ratesFetchedAt, points });
    downloadedCount += 1;
    onProgress?.(downloadedCount / outdatedCodes.length);
  }

  const results = await Promise.allSettled(
    outdatedCodes.map(limitAsync(downloadSeries, MAX_CONCURRENT_DOWNLOADS))
  );
  if (downloadedCount > 0) invalidateSeries(services, range);

  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}
