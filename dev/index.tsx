import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { AppRoot } from '~/AppRoot';
import { createServicesGetter } from '~/createServicesGetter';
import { initializeApp } from '~/initializeApp';
import { createDeviceServices } from '~/platform/createDeviceServices';
import { monitorDeviceState } from '~/platform/monitorDeviceState';
import { registerBackgroundHandlers } from '~/platform/registerBackgroundHandlers';

import { applySeedData } from './applySeedData';
import { createBrowserServices } from './browser/createBrowserServices';
import { createDevApiClient } from './createDevApiClient';
import { createFakeBilling } from './createFakeBilling';
import { useDevSettings } from './devSettings';
import { DevFrame } from './menu/DevFrame';
import { PlaceholderAd } from './PlaceholderAd';

const isBrowser = Platform.OS === 'web';
const apiClient = createDevApiClient();

const getServices = createServicesGetter(async () => {
  const services = await initializeApp({
    ...(isBrowser ? await createBrowserServices(apiClient) : createDeviceServices()),
    apiClient,
    billing: createFakeBilling(useDevSettings),
    AdSlot: PlaceholderAd,
  });

  const { seedData } = useDevSettings.getState();
  if (seedData) {
    applySeedData(services, seedData);
    useDevSettings.setState({ seedData: undefined });
  }
  return services;
});

monitorDeviceState(apiClient);
if (!isBrowser) registerBackgroundHandlers(getServices);
registerRootComponent(() => (
  <DevFrame getServices={getServices}>
    <AppRoot getServices={getServices} />
  </DevFrame>
));
