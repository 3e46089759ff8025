import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** False without a network, and on one that does not reach the backend. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
