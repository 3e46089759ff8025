import { setImmediate } from 'node:timers/promises';

import { addCleanup } from '@test/server/addCleanup';

import { createWorkerPool } from '../createWorkerPool';

const TASK_TIMEOUT_MS = 100_000;

function startPool() {
  const pool = createWorkerPool({
    scriptPath: require.resolve('@test/server/faultyWorker'),
    workerCount: 1,
    maxQueueLength: 1,
    taskTimeoutMs: TASK_TIMEOUT_MS,
  });
  addCleanup(() => pool.close());
  return pool;
}

it('refuses a task with server_busy when the queue is full', async () => {
  const pool = startPool();

  const results = await Promise.allSettled([1, 2, 3].map((input) => pool.runTask('echo', input)));

  expect(results).toMatchObject([{ value: 1 }, { value: 2 }, { reason: { code: 'server_busy' } }]);
});

it('frees the queue slot of an aborted task', async () => {
  const pool = startPool();
  const controller = new AbortController();
  const tasks = [pool.runTask('echo', 1), pool.runTask('echo', 2, controller.signal)];

  controller.abort('abandoned');
  const results = await Promise.allSettled([...tasks, pool.runTask('echo', 3)]);

  expect(results).toMatchObject([{ value: 1 }, { reason: 'abandoned' }, { value: 3 }]);
});

it('rejects a running task with the reason of its signal', async () => {
  const controller = new AbortController();
  const task = startPool().runTask('echo', 1, controller.signal);

  controller.abort('abandoned');

  await expect(task).rejects.toBe('abandoned');
});

it('rejects a task whose signal has already aborted', async () => {
  await expect(startPool().runTask('echo', 1, AbortSignal.abort('abandoned'))).rejects.toBe(
    'abandoned'
  );
});

it('fails one task when a process crashes', async () => {
  const pool = startPool();

  const results = await Promise.allSettled([pool.runTask('crash', 1), pool.runTask('echo', 2)]);

  expect(results).toMatchObject([{ status: 'rejected' }, { value: 2 }]);
});

it('fails one task when a process hangs', async () => {
  const pool = startPool();
  process.kill(await pool.runTask('getPid', null), 'SIGSTOP');
  await setImmediate();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  const tasks = [pool.runTask('echo', 1), pool.runTask('echo', 2)];

  jest.advanceTimersByTime(TASK_TIMEOUT_MS);
  jest.useRealTimers();

  expect(await Promise.allSettled(tasks)).toMatchObject([
    { reason: { code: 'scan_timeout' } },
    { value: 2 },
  ]);
});

it('ends its processes when it closes', async () => {
  const pool = startPool();
  const pid = await pool.runTask<number>('getPid', null);

  await pool.close();

  expect(() => process.kill(pid, 0)).toThrow('ESRCH');
});
