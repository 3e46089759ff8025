import { renderAsync } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { AndroidWidget } from 'react-native-android-widget/lib/commonjs/AndroidWidget';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { createTestServices } from '@test/app/createTestServices';
import { pressButton, pressControl } from '@test/app/interactions';
import { createTestSnapshot } from '@test/widgets/createTestSnapshot';
import { ANDROID } from '@test/widgets/platforms';
import { AppProviders } from '~/AppProviders';

import { getPlacedWidget, savePlacedWidget } from '../android/placedWidgets';
import { updateAndroidWidgets } from '../android/updateAndroidWidgets';
import { WidgetConfigurationScreen } from '../android/WidgetConfigurationScreen';
import { writeSnapshotFile } from '../snapshotFile';

const snapshotFile = new File(Paths.document, 'widgetSnapshot.json');

async function openConfiguration({ widgetInfo, renderWidget }) {
  const services = await createTestServices();
  const setResult = jest.fn();
  await renderAsync(
    <SafeAreaInsetsContext value={{ top: 0, bottom: 0, left: 0, right: 0 }}>
      <AppProviders getServices={async () => services}>
        <WidgetConfigurationScreen {...{ widgetInfo, renderWidget, setResult }} />
      </AppProviders>
    </SafeAreaInsetsContext>
  );
  return setResult;
}

it.each([
  ['missing', () => snapshotFile.delete()],
  ['truncated', () => snapshotFile.write('{"version":1,"pai')],
  ['of another version', () => writeSnapshotFile({ ...createTestSnapshot(), version: 2 })],
])('invites the user to open the app when the snapshot is %s', async (_name, damageFile) => {
  const widget = await ANDROID.showWidget('rate', createTestSnapshot());
  damageFile();

  await widget.sendEvent('WIDGET_UPDATE');

  expect(widget.getTexts()).toEqual(['Open Pennyglass', 'No rates yet']);
});

it('keeps the previous snapshot when a write fails', async () => {
  const widget = await ANDROID.showWidget('rate', createTestSnapshot());
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });

  expect(() => writeSnapshotFile(createTestSnapshot({ rates: null }))).toThrow('No space left');
  await widget.sendEvent('WIDGET_UPDATE');

  expect(widget.getTexts()).toContain('1.0870');
});

it('draws a new snapshot into every placed widget', async () => {
  const widgetInfos = [
    { widgetName: 'RateWidget', widgetId: 101, width: 158, height: 158 },
    { widgetName: 'RateWidget', widgetId: 102, width: 158, height: 158 },
    { widgetName: 'CheatSheetWidget', widgetId: 103, width: 338, height: 158 },
  ];
  jest
    .spyOn(AndroidWidget, 'getWidgetInfo')
    .mockImplementation(async (name) =>
      widgetInfos.filter(({ widgetName }) => widgetName === name)
    );
  const drawWidgetById = jest.spyOn(AndroidWidget, 'drawWidgetById');

  await updateAndroidWidgets(createTestSnapshot({ changedRates: { EUR: 0.5 } }));

  const drawnWidgets = drawWidgetById.mock.calls.map(([trees, , id]) => [
    id,
    JSON.stringify(trees),
  ]);
  expect(drawnWidgets).toEqual([
    [101, expect.stringContaining('"2.0000"')],
    [102, expect.stringContaining('"2.0000"')],
    [103, expect.stringContaining('"$2.00"')],
  ]);
});

it('keeps a separate amount for each placed widget', async () => {
  const firstWidget = await ANDROID.showWidget('quickConvert', createTestSnapshot());
  const secondWidget = await ANDROID.showWidget('quickConvert', createTestSnapshot());

  await firstWidget.pressKeys(['1']);
  await secondWidget.pressKeys(['2']);

  expect(secondWidget.getTexts()).toContain('€2');
});

it('forgets the state of a removed widget', async () => {
  const widget = await ANDROID.showWidget('quickConvert', createTestSnapshot());
  await widget.pressKeys(['7']);

  await widget.sendEvent('WIDGET_DELETED');

  expect(getPlacedWidget(widget.widgetInfo.widgetId).input).toBe('0');
});

it('describes its content to a screen reader', async () => {
  const widget = await ANDROID.showWidget('quickConvert', createTestSnapshot());

  expect(widget.getRootProps().accessibilityLabel).toMatch(
    /^EUR → USD, €0, \$0\.00, Updated 9:37\sAM$/
  );
});

it.each([
  ['moved', ['EURUSD', 'USDJPY', 'GBPUSD'], 'GBP → USD'],
  ['reversed', ['EURUSD', 'USDGBP'], 'USD → GBP'],
  ['removed', ['EURUSD', 'USDJPY'], 'EUR → USD'],
])('resolves its pair after that was %s in the list', async (_name, pairCodes, expectedTitle) => {
  const widget = await ANDROID.showWidget('rate', createTestSnapshot({ pairCodes: ['GBPUSD'] }));
  savePlacedWidget(widget.widgetInfo.widgetId, { input: '0', pageIndex: 0, pairCode: 'GBPUSD' });

  await widget.publishSnapshot(createTestSnapshot({ pairCodes }));

  expect(widget.getTexts()).toContain(expectedTitle);
});

it('is placed with the pair chosen on the configuration screen', async () => {
  const widget = await ANDROID.showWidget('rate', createTestSnapshot());
  const setResult = await openConfiguration(widget);

  await pressControl('radio', /USD → JPY/);

  expect(widget.getTexts().slice(0, 2)).toEqual(['USD → JPY', '150.00']);
  expect(setResult).toHaveBeenCalledWith('ok');
});

it('is not placed when the configuration screen is closed', async () => {
  const setResult = await openConfiguration(await ANDROID.showWidget('rate', createTestSnapshot()));

  await pressButton('Close');

  expect(setResult).toHaveBeenCalledWith('cancel');
});
