import { RetryAfterError } from './RetryAfterError';

const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 60_000;
const MAX_RETRY_AFTER_MS = 3_600_000;

/** Doubles the delay with each consecutive failure. `failureCount` starts at 1. */
export function getRetryDelayMs(failureCount: number, error: unknown): number {
  const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
  const retryAfterMs = error instanceof RetryAfterError ? error.retryAfterMs : 0;
  return Math.max(backoffMs, Math.min(retryAfterMs, MAX_RETRY_AFTER_MS));
}
