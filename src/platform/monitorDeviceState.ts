import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { AppState } from 'react-native';

/** Reports the connectivity and the foreground state to React Query, where the app reads them. */
export function monitorDeviceState(apiClient: AxiosInstance): void {
  // The default probes, Android's native one included, call a Google host that some countries block.
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: apiClient.getUri({ url: '/health' }),
    // A Wi-Fi login page answers with HTML.
    reachabilityTest: async ({ headers }) => headers.get('content-type')?.includes('json') ?? false,
  });
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    onlineManager.setOnline(isConnected !== false && isInternetReachable !== false)
  );
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}
