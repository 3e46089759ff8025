import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { HistoryRange } from '@core/api/history';
import { formatPairCode, type CurrencyPair } from '@core/currency/currencyPair';
import type { DatedRate } from '@core/rate/dailyRate';
import { useServices } from '~/shared/services';

import { fetchRateHistory } from '../api/fetchRateHistory';

const HISTORY_MAX_AGE_MS = 15 * 60 * 1000;
const RETRY_INTERVAL_MS = 30_000;

/** Loads the history of `pair` from the backend while `isEnabled`, and retries after a failure. */
export function useRateHistory(
  pair: CurrencyPair,
  range: HistoryRange,
  isEnabled: boolean
): UseQueryResult<DatedRate[]> {
  const { apiClient } = useServices();
  return useQuery({
    queryKey: ['rateHistory', formatPairCode(pair), range],
    queryFn: ({ signal }) => fetchRateHistory(apiClient, pair, range, signal),
    enabled: isEnabled,
    staleTime: HISTORY_MAX_AGE_MS,
    refetchInterval: ({ state }) => state.error !== null && RETRY_INTERVAL_MS,
  });
}
