import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { createWidget } from 'expo-widgets';

import { createTestSnapshot } from '@test/widgets/createTestSnapshot';

import { registerIosWidgets, updateIosWidgets } from '../ios/iosWidgets';

jest.mock('expo-widgets', () => ({
  createWidget: jest.fn(),
  widgetsDirectory: jest.requireActual('expo-file-system').Paths.document.uri,
}));

const updateTimeline = jest.fn();

beforeEach(() => {
  const flagFile = new File(Paths.cache, 'flag.png');
  flagFile.write('PNG');
  const flagAsset = { name: 'flag', hash: '1', localUri: flagFile.uri, downloadAsync: jest.fn() };
  jest.spyOn(Asset, 'fromModule').mockReturnValue(flagAsset);

  updateTimeline.mockReset();
  createWidget.mockImplementation((name) => ({
    getTimeline: async () => [],
    updateTimeline: (entries) => updateTimeline(name, entries),
  }));
  registerIosWidgets();
});

it('schedules a snapshot for all five widgets', async () => {
  await updateIosWidgets(createTestSnapshot({ pairCodes: ['EURUSD'] }));

  expect(updateTimeline.mock.calls.map(([name]) => name)).toEqual([
    'RateWidget',
    'RateChartWidget',
    'WatchlistWidget',
    'QuickConvertWidget',
    'CheatSheetWidget',
  ]);
});

it('does not schedule an unchanged snapshot again', async () => {
  await updateIosWidgets(createTestSnapshot({ pairCodes: ['GBPUSD'] }));
  updateTimeline.mockClear();

  await updateIosWidgets(createTestSnapshot({ pairCodes: ['GBPUSD'] }));

  expect(updateTimeline).not.toHaveBeenCalled();
});

it("copies the home currency's flag for the cheat sheet of a foreign pair", async () => {
  await updateIosWidgets(createTestSnapshot({ pairCodes: ['EURJPY'] }));

  const [, [{ props }]] = updateTimeline.mock.lastCall;
  expect(new File(props.content.flagUris.USD).textSync()).toBe('PNG');
});
