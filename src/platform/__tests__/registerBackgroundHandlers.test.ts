import { Asset } from 'expo-asset';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { File, Paths } from 'expo-file-system';
import { defineTask } from 'expo-task-manager';
import { createWidget } from 'expo-widgets';
import { HttpResponse } from 'msw';

import { createTestServices } from '@test/app/createTestServices';
import { createRatesHandler, createRatesResponse, mockServer } from '@test/app/mockServer';

import { publishWidgetSnapshot } from '../homeWidget/publishWidgetSnapshot';
import { readSnapshotFile } from '../homeWidget/snapshotFile';
import { registerBackgroundHandlers } from '../registerBackgroundHandlers';

jest.mock('react-native-watch-connectivity', () => ({
  updateApplicationContext: jest.fn(),
  watchEvents: { addListener: jest.fn() },
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
}));
jest.mock('expo-widgets', () => ({
  widgetsDirectory: jest.requireActual('expo-file-system').Paths.document.uri,
  createWidget: jest.fn(() => ({ getTimeline: async () => [], updateTimeline: jest.fn() })),
}));

function runTask(response) {
  mockServer.use(createRatesHandler(() => response));
  return defineTask.mock.lastCall[1]();
}

function runTaskWithRates(rates) {
  return runTask(HttpResponse.json(createRatesResponse({ rates })));
}

function getScheduledContents() {
  return createWidget.mock.results.map(
    ({ value }) => value.updateTimeline.mock.lastCall[0][0].props.content
  );
}

beforeEach(async () => {
  jest.clearAllMocks();
  const flagFile = new File(Paths.cache, 'flag.png');
  flagFile.write('image');
  jest
    .spyOn(Asset, 'fromModule')
    .mockReturnValue({ name: 'flag', hash: '1', uri: flagFile.uri, downloadAsync: jest.fn() });
  const services = { ...(await createTestServices()), publishWidgetSnapshot };
  registerBackgroundHandlers(async () => services);
});

it('schedules the task that it defines', () => {
  const [taskName] = defineTask.mock.lastCall;

  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 60 });
});

it('writes the new rates to the snapshot file', async () => {
  await runTaskWithRates({ USD: 1, EUR: 0.5 });

  expect(readSnapshotFile().pairs[0].rateText).toBe('2.0000');
});

it('updates all five iOS widgets', async () => {
  await runTaskWithRates({ USD: 1, GBP: 0.5 });

  expect(getScheduledContents().map(({ pairs }) => pairs[0].pairCode)).toEqual(
    Array(5).fill('GBPUSD')
  );
});

it('copies the flags to where the iOS extension reads them', async () => {
  await runTaskWithRates({ USD: 1, JPY: 150 });

  const sharedFile = new File(getScheduledContents()[0].flagUris.JPY);
  expect([sharedFile.name, sharedFile.textSync()]).toEqual(['flag-1.png', 'image']);
});

it('reports a failed download to the system', async () => {
  expect(await runTask(HttpResponse.error())).toBe(BackgroundTaskResult.Failed);
});
