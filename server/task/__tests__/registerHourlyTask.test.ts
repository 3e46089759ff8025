import Fastify from 'fastify';

import { addCleanup } from '@test/server/addCleanup';
import { rejectOnAbort } from '@test/server/rejectOnAbort';

import { registerHourlyTask } from '../registerHourlyTask';
import { RetryAfterError } from '../RetryAfterError';

async function startTask(task) {
  jest.useFakeTimers({ now: 0, doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  addCleanup(() => jest.useRealTimers());
  const server = Fastify();
  const startTimesInSeconds = [];
  registerHourlyTask(server, 'test', (signal) => {
    startTimesInSeconds.push(Date.now() / 1000);
    return task(signal);
  });
  await server.ready();
  return { server, startTimesInSeconds };
}

it('runs at start and then hourly', async () => {
  const { startTimesInSeconds } = await startTask(jest.fn());

  await jest.advanceTimersByTimeAsync(7_200_000);

  expect(startTimesInSeconds).toEqual([0, 3600, 7200]);
});

it('doubles the retry delay up to one minute', async () => {
  const { startTimesInSeconds } = await startTask(jest.fn().mockRejectedValue(new Error('Failed')));

  await jest.advanceTimersByTimeAsync(200_000);

  expect(startTimesInSeconds).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
});

it('returns to the hourly interval after a successful retry', async () => {
  const { startTimesInSeconds } = await startTask(
    jest.fn().mockRejectedValueOnce(new Error('Failed'))
  );

  await jest.advanceTimersByTimeAsync(4_000_000);

  expect(startTimesInSeconds).toEqual([0, 1, 3601]);
});

it('repeats a skipped run after a minute', async () => {
  const { startTimesInSeconds } = await startTask(jest.fn().mockResolvedValueOnce('skipped'));

  await jest.advanceTimersByTimeAsync(4_000_000);

  expect(startTimesInSeconds).toEqual([0, 60, 3660]);
});

it.each([
  [120, 120],
  [86_400, 3600],
])('retries a Retry-After of %i s after %i s', async (retryAfterSeconds, expectedSeconds) => {
  const error = new RetryAfterError('Overloaded', retryAfterSeconds * 1000);
  const { startTimesInSeconds } = await startTask(jest.fn().mockRejectedValueOnce(error));

  await jest.advanceTimersByTimeAsync(3_600_000);

  expect(startTimesInSeconds).toEqual([0, expectedSeconds]);
});

it.each([
  ['an idle task', async () => {}],
  ['a running task', rejectOnAbort],
])('stops %s when the server closes', async (_name, task) => {
  const { server, startTimesInSeconds } = await startTask(task);

  await server.close();
  await jest.advanceTimersByTimeAsync(7_200_000);

  expect(startTimesInSeconds).toEqual([0]);
});
