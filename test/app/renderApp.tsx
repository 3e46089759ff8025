import { renderAsync, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import { AppProviders } from '~/AppProviders';

import {
  createTestServices,
  initializeTestApp,
  type TestServicesOptions,
} from './createTestServices';

/** Renders the real routes at `path` with existing `services`. */
export async function renderWithServices(path: string, services) {
  await renderAsync(
    <AppProviders getServices={async () => services}>
      <ExpoRoot context={getMockContext('./src/app')} location={path} />
    </AppProviders>
  );
  return services;
}

/** Renders the real routes at `path` and returns the services. */
export async function renderApp(path: string, options?: TestServicesOptions) {
  return renderWithServices(path, await createTestServices(options));
}

/** Unmounts the app and starts it again on the same database. */
export async function relaunchApp(path: string, services) {
  await screen.unmountAsync();
  return renderWithServices(path, await initializeTestApp(services));
}
