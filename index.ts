import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { AppRoot } from '~/AppRoot';
import { createServicesGetter } from '~/createServicesGetter';
import { initializeApp } from '~/initializeApp';
import { createDeviceServices } from '~/platform/createDeviceServices';
import { monitorDeviceState } from '~/platform/monitorDeviceState';
import { noVendorBilling } from '~/platform/noVendorBilling';
import { registerBackgroundHandlers } from '~/platform/registerBackgroundHandlers';
import { createApiClient } from '~/shared/services';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');

const apiClient = createApiClient(apiUrl);
const getServices = createServicesGetter(() =>
  initializeApp({
    ...createDeviceServices(),
    apiClient,
    billing: noVendorBilling,
    AdSlot: () => null,
  })
);

monitorDeviceState(apiClient);
registerBackgroundHandlers(getServices);
registerRootComponent(() => createElement(AppRoot, { getServices }));
