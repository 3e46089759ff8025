import '@testing-library/react-native/dont-cleanup-after-each';

import { focusManager, onlineManager } from '@tanstack/react-query';
import { cleanupAsync, configure } from '@testing-library/react-native';

import { initializeI18n } from '~/shared/i18n';

import { resetFakeCamera } from './fakeCamera';
import { mockServer } from './mockServer';

configure({ asyncUtilTimeout: 10_000 });

beforeAll(async () => {
  mockServer.listen({ onUnhandledRequest: 'error' });
  await initializeI18n();
});

beforeEach(() => {
  // The app logs each handled failure as a warning, and many tests cause one.
  jest.spyOn(console, 'warn').mockImplementation();
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  resetFakeCamera();
});

// The automatic cleanup yields before it unmounts, which lets timers update state outside `act`.
afterEach(cleanupAsync);

afterEach(() => {
  mockServer.resetHandlers();
  jest.useRealTimers();
});

afterAll(() => mockServer.close());
