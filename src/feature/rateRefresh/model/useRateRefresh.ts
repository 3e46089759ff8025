import { useQuery } from '@tanstack/react-query';

import { refreshRates, useRateSnapshot } from '~/entity/rate';
import { useIsOnline } from '~/shared/lib/useIsOnline';
import { useServices } from '~/shared/services';

const SNAPSHOT_MAX_AGE_MS = 60 * 60 * 1000;
const RETRY_INTERVAL_MS = 30_000;

/** `loading` and `unavailable` have no snapshot. `cached` has one that could not be refreshed. */
type RateStatus = 'loading' | 'unavailable' | 'live' | 'cached';

interface RateRefresh {
  status: RateStatus;
  isRefreshing: boolean;
  /** Never rejects: a failure shows in `status`. */
  refreshNow(): Promise<unknown>;
}

/** Refreshes a stale snapshot on mount, on return to the foreground and on reconnect. */
export function useRateRefresh(): RateRefresh {
  const services = useServices();
  const snapshot = useRateSnapshot();
  const isOnline = useIsOnline();
  const { isError, isFetched, isFetching, refetch } = useQuery({
    queryKey: ['rateRefresh'],
    queryFn: () => refreshRates(services),
    initialData: snapshot ?? undefined,
    initialDataUpdatedAt: snapshot?.receivedAt.getTime(),
    staleTime: SNAPSHOT_MAX_AGE_MS,
    refetchInterval: ({ state }) => (state.error ? RETRY_INTERVAL_MS : SNAPSHOT_MAX_AGE_MS),
  });

  function getStatus(): RateStatus {
    if (snapshot) return isError || !isOnline ? 'cached' : 'live';
    return isFetched || !isOnline ? 'unavailable' : 'loading';
  }

  return { status: getStatus(), isRefreshing: isFetching, refreshNow: () => refetch() };
}
