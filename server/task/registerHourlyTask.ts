import type { FastifyInstance } from 'fastify';

import { getRetryDelayMs } from './getRetryDelayMs';

const INTERVAL_MS = 3_600_000;
/** The instance that runs the task in place of this one can stop before it finishes. */
const SKIPPED_RUN_DELAY_MS = 60_000;

/**
 * Runs `task` when `server` is ready and then hourly, until it closes. A run that fails or
 * returns `skipped` is repeated sooner.
 */
export function registerHourlyTask(
  server: FastifyInstance,
  taskName: string,
  task: (signal: AbortSignal) => Promise<unknown>
): void {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let currentRun: Promise<void> | undefined;

  async function runTask(failureCount: number): Promise<void> {
    try {
      const result = await task(controller.signal);
      server.log.info({ taskName, result }, 'Task finished');
      scheduleRun(result === 'skipped' ? SKIPPED_RUN_DELAY_MS : INTERVAL_MS, 0);
    } catch (error) {
      if (controller.signal.aborted) return;
      const retryDelayMs = getRetryDelayMs(failureCount + 1, error);
      server.log.error({ taskName, retryDelayMs, err: error }, 'Task failed');
      scheduleRun(retryDelayMs, failureCount + 1);
    }
  }

  function scheduleRun(delayMs: number, failureCount: number): void {
    timer = setTimeout(() => {
      currentRun = runTask(failureCount);
    }, delayMs);
  }

  server.addHook('onReady', async () => {
    currentRun = runTask(0);
  });

  server.addHook('onClose', async () => {
    controller.abort();
    await currentRun;
    clearTimeout(timer);
  });
}
