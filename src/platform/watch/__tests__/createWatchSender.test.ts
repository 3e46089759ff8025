import { AppState, DeviceEventEmitter, NativeModules } from 'react-native';

import { createTestSnapshot } from '@test/widgets/createTestSnapshot';

const SESSION_NOT_ACTIVATED = 7004;

// The library's JavaScript runs on this stand-in for its native module, which it reads on import.
const updateApplicationContext = jest.fn();
NativeModules.WatchConnectivity = {
  updateApplicationContext,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
const { createWatchSender } = jest.requireActual('../createWatchSender.ios');

const snapshot = createTestSnapshot({ pairCodes: ['EURUSD'] });

function getSentSnapshots() {
  return updateApplicationContext.mock.calls.map(([context]) => JSON.parse(context.snapshot));
}

function createRejection(code) {
  return (context) =>
    DeviceEventEmitter.emit('WatchApplicationContextError', { context, error: { code } });
}

function emitAppState(state) {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  listener(state);
}

function emitPaired() {
  DeviceEventEmitter.emit('WatchPairStatusChanged', { paired: true });
}

function emitInstalled() {
  DeviceEventEmitter.emit('WatchInstallStatusChanged', { installed: true });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation();
  updateApplicationContext.mockReset();
});

afterEach(() => {
  DeviceEventEmitter.removeAllListeners();
  console.warn.mockRestore();
  jest.useRealTimers();
});

it('sends the snapshot as JSON', () => {
  createWatchSender()(snapshot);

  expect(getSentSnapshots()).toEqual([snapshot]);
});

it.each([
  ['a watch is paired', emitPaired],
  ['the watch app is installed', emitInstalled],
  ['the app returns to the foreground', () => emitAppState('active')],
])('sends again when %s', (_, emitEvent) => {
  createWatchSender()(snapshot);

  emitEvent();

  expect(getSentSnapshots()).toEqual([snapshot, snapshot]);
});

it('does not send again when the app enters the background', () => {
  createWatchSender()(snapshot);

  emitAppState('background');

  expect(updateApplicationContext).toHaveBeenCalledTimes(1);
});

it('sends nothing before the first snapshot', () => {
  createWatchSender();

  emitInstalled();

  expect(updateApplicationContext).not.toHaveBeenCalled();
});

it('makes the context of a repeated snapshot distinct', () => {
  createWatchSender()(snapshot);
  jest.advanceTimersByTime(1);

  emitInstalled();

  const [[firstContext], [secondContext]] = updateApplicationContext.mock.calls;
  expect(secondContext).not.toEqual(firstContext);
});

it('retries a send that preceded the activation of the session', () => {
  updateApplicationContext.mockImplementationOnce(createRejection(SESSION_NOT_ACTIVATED));
  createWatchSender()(snapshot);

  jest.runAllTimers();

  expect(getSentSnapshots()).toEqual([snapshot, snapshot]);
});

it('replaces a pending retry with a newer snapshot', () => {
  const newerSnapshot = { ...snapshot, isPro: false };
  updateApplicationContext.mockImplementationOnce(createRejection(SESSION_NOT_ACTIVATED));
  const sendSnapshot = createWatchSender();
  sendSnapshot(snapshot);

  sendSnapshot(newerSnapshot);
  jest.runAllTimers();

  expect(getSentSnapshots()).toEqual([snapshot, newerSnapshot]);
});

it('logs the error and stops after three retries', () => {
  updateApplicationContext.mockImplementation(createRejection(SESSION_NOT_ACTIVATED));
  createWatchSender()(snapshot);

  jest.runAllTimers();

  expect(updateApplicationContext).toHaveBeenCalledTimes(4);
  expect(console.warn).toHaveBeenCalledWith(
    'Cannot send the snapshot to the watch: WCError code=7004'
  );
});

it.each([
  ['a paired watch', 7005],
  ['the watch app', 7006],
])('does not retry without %s', (_, errorCode) => {
  updateApplicationContext.mockImplementation(createRejection(errorCode));
  createWatchSender()(snapshot);

  jest.runAllTimers();

  expect(updateApplicationContext).toHaveBeenCalledTimes(1);
});
