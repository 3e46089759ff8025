import { addCleanup } from './addCleanup';

/** Fixes `Date` for the current test. Timers stay real, because sockets depend on them. */
export function setCurrentTime(isoTime: string) {
  jest.useFakeTimers({
    now: new Date(isoTime),
    doNotFake: [
      'clearImmediate',
      'clearInterval',
      'clearTimeout',
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'setImmediate',
      'setInterval',
      'setTimeout',
    ],
  });
  addCleanup(() => jest.useRealTimers());
}
