import { delay, TimeoutError } from 'es-toolkit';

import { logError } from '~/shared/lib/logError';

const FRAME_INTERVAL_MS = 100;
/** Together these outlast the time for which a camera that is starting rejects captures. */
const RETRY_INTERVAL_MS = 500;
const MAX_CONSECUTIVE_ERRORS = 5;

/**
 * Passes each result of `readFrame` to `onResult`, one frame at a time, until `signal` aborts.
 * Rejects after repeated errors, and after one timeout, whose frame is still in flight.
 */
export async function runFrameLoop<Result>(
  readFrame: () => Promise<Result>,
  onResult: (result: Result) => void,
  signal: AbortSignal
): Promise<void> {
  let errorCount = 0;
  while (!signal.aborted) {
    try {
      const result = await readFrame();
      if (signal.aborted) return;
      errorCount = 0;
      onResult(result);
    } catch (error) {
      // Closing the camera rejects the capture in flight.
      if (signal.aborted) return;
      errorCount += 1;
      if (errorCount === MAX_CONSECUTIVE_ERRORS || error instanceof TimeoutError) throw error;
      logError(`Frame failed: errorCount=${errorCount}`, error);
    }
    await delay(errorCount > 0 ? RETRY_INTERVAL_MS : FRAME_INTERVAL_MS);
  }
}
