import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import type { GetServices } from '~/shared/services';

import { AppProviders } from './AppProviders';

const routeContext = require.context('./app');

void preventAutoHideAsync();

export function AppRoot({ getServices }: { getServices: GetServices }): ReactNode {
  return (
    <AppProviders getServices={getServices}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
