import { isAxiosError } from 'axios';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';

import type { HistoryRange } from '@core/api/history';
import type { CurrencyPair } from '@core/currency/currencyPair';
import { summarizeSeries, type SeriesSummary } from '@core/rate/summarizeSeries';
import { useRateHistory } from '~/entity/rateHistory';
import { useOfflineHistory } from '~/feature/offlineMode';
import { useIsOnline } from '~/shared/lib/useIsOnline';

type UnavailableReason = 'unreachable' | 'failed' | 'empty';

export type ChartSeries =
  | { status: 'loading' }
  | { status: 'unavailable'; reason: UnavailableReason; isReloading: boolean; reloadSeries(): void }
  /** `cachedAt` is the time of points that could not be refreshed. */
  | { status: 'loaded'; summary: SeriesSummary; cachedAt: Date | string | null };

/** Only an error status comes from the backend: a Wi-Fi login page answers 200 with HTML. */
function getFailureReason(error: Error): UnavailableReason {
  return isAxiosError(error) && error.response ? 'failed' : 'unreachable';
}

/** Returns the backend's series once it has loaded online, otherwise the one from offline mode. */
export function useChartSeries(pair: CurrencyPair, range: HistoryRange): ChartSeries {
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const { data, dataUpdatedAt, error, isFetched, isFetching, refetch } = useRateHistory(
    pair,
    range,
    isOnline && isFocused
  );
  const offlineHistory = useOfflineHistory(pair, range);

  const history =
    isOnline && data ? { points: data, fetchedAt: new Date(dataUpdatedAt) } : offlineHistory;
  const points = history?.points;
  const summary = useMemo(() => points && summarizeSeries(points), [points]);

  function createUnavailableSeries(reason: UnavailableReason): ChartSeries {
    return {
      status: 'unavailable',
      reason,
      isReloading: isFetching,
      reloadSeries: () => void refetch(),
    };
  }

  if (history && summary) {
    // A retry without data clears `error` while it runs.
    const hasFailed = error !== null || (isFetched && !data);
    const cachedAt = hasFailed || !isOnline ? history.fetchedAt : null;
    return { status: 'loaded', summary, cachedAt };
  }
  if (!isOnline) return createUnavailableSeries('unreachable');
  if (error) return createUnavailableSeries(getFailureReason(error));
  return data ? createUnavailableSeries('empty') : { status: 'loading' };
}
