import type { AxiosInstance } from 'axios';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createApiClient } from '~/shared/services';

import { FAKE_SCENARIO_HEADER } from './backend/fakeScenarios';
import { useDevSettings } from './devSettings';

export function createDevApiClient(): AxiosInstance {
  const bundlerHost = Platform.OS === 'web' ? location.host : Constants.expoConfig?.hostUri;
  const { hostname } = new URL(`http://${bundlerHost}`);
  const port = useDevSettings.getState().apiPort ?? Constants.expoConfig?.extra?.apiPort;
  const apiClient = createApiClient(`http://${hostname}:${port}`);
  apiClient.interceptors.request.use((request) => {
    request.headers.set(FAKE_SCENARIO_HEADER, useDevSettings.getState().scenario);
    return request;
  });
  return apiClient;
}
