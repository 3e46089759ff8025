interface TimeoutOptions {
  signal: AbortSignal;
  timeoutMs: number;
  /** The abort reason once `timeoutMs` has elapsed. */
  timeoutError: Error;
}

/** Passes `operation` a signal that aborts with `signal` or at the timeout. */
export async function runWithTimeout<Result>(
  { signal, timeoutMs, timeoutError }: TimeoutOptions,
  operation: (signal: AbortSignal) => Promise<Result>
): Promise<Result> {
  // Node 20 can garbage-collect an AbortSignal.timeout() that only AbortSignal.any() refers to.
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(timeoutError), timeoutMs);
  try {
    return await operation(AbortSignal.any([signal, controller.signal]));
  } finally {
    clearTimeout(timer);
  }
}
