import { TimeoutError } from 'es-toolkit';

import { runFrameLoop } from '../model/camera/runFrameLoop';

const FRAME_ERROR = new Error('Capture failed');

/** Runs the loop on `outcomes`, of which errors are thrown, and aborts during the next frame. */
async function runLoop(outcomes) {
  jest.useFakeTimers();
  const abortController = new AbortController();
  const pendingOutcomes = [...outcomes];
  const results = [];

  async function readFrame() {
    if (pendingOutcomes.length === 0) abortController.abort();
    const outcome = pendingOutcomes.shift() ?? 'aborted frame';
    if (typeof outcome !== 'string') throw outcome;
    return outcome;
  }

  const loop = runFrameLoop(readFrame, (result) => results.push(result), abortController.signal);
  await Promise.all([loop, jest.runAllTimersAsync()]);
  return results;
}

describe('runFrameLoop', () => {
  it('reports each result except that of the frame in flight at the abort', async () => {
    expect(await runLoop(['first', 'second'])).toEqual(['first', 'second']);
  });

  it('continues after errors that a result interrupts', async () => {
    const errors = Array(4).fill(FRAME_ERROR);

    expect(await runLoop([...errors, 'first', ...errors, 'second'])).toEqual(['first', 'second']);
  });

  it('rejects after five consecutive errors', async () => {
    await expect(runLoop(Array(5).fill(FRAME_ERROR))).rejects.toBe(FRAME_ERROR);
  });

  it('rejects after one timeout', async () => {
    await expect(runLoop([new TimeoutError()])).rejects.toBeInstanceOf(TimeoutError);
  });
});
