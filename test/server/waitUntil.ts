import { setTimeout } from 'node:timers/promises';

const TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 20;

export async function waitUntil(predicate: () => unknown) {
  const deadline = performance.now() + TIMEOUT_MS;
  while (!(await predicate())) {
    if (performance.now() > deadline) throw new Error(`Timed out waiting for ${predicate}`);
    await setTimeout(POLL_INTERVAL_MS);
  }
}
