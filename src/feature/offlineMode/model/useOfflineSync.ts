import { useQuery } from '@tanstack/react-query';

import { useFavorites } from '~/entity/currency';
import { useEntitlement } from '~/entity/entitlement';
import { useRateSnapshot } from '~/entity/rate';
import { useSettings } from '~/entity/settings';
import { useServices } from '~/shared/services';

import { isOfflineModeActive } from './offlinePolicy';
import { syncOfflineData } from './syncOfflineData';

const SYNC_STATUSES = { pending: 'downloading', success: 'ready', error: 'failed' } as const;

interface OfflineSync {
  status: 'off' | 'downloading' | 'ready' | 'failed';
  retrySync(): void;
}

/** Syncs whenever an input changes, and retries a failure on reconnect and on return to the foreground. */
export function useOfflineSync(): OfflineSync {
  const services = useServices();
  const isActive = isOfflineModeActive(useSettings(), useEntitlement());
  const favorites = useFavorites();
  const snapshot = useRateSnapshot();
  const { status, refetch } = useQuery({
    queryKey: ['offlineSync', isActive, favorites, snapshot?.fetchedAt],
    queryFn: async ({ signal }) => {
      await syncOfflineData(services, signal);
      return null;
    },
    staleTime: Infinity,
    // Inputs that return to earlier values must sync again, not reuse the earlier result.
    gcTime: 0,
  });
  return { status: isActive ? SYNC_STATUSES[status] : 'off', retrySync: () => void refetch() };
}
