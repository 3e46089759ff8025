import { BASE_CURRENCY, type DailyRate } from '@core/rate/dailyRate';

import { parseFrankfurterRows } from './parseFrankfurterRows';
import type { RateProvider } from './RateProvider';
import { runWithTimeout } from '../runWithTimeout';
import { RetryAfterError } from '../task/RetryAfterError';

const DEFAULT_TIMEOUT_MS = 60_000;

/** `apiUrl` is the root of a Frankfurter API v2, such as `http://rates.internal:8080/v2`. */
export function createFrankfurterProvider(
  apiUrl: string,
  timeoutMs = DEFAULT_TIMEOUT_MS
): RateProvider {
  async function fetchRates(
    query: Record<string, string>,
    signal: AbortSignal
  ): Promise<DailyRate[]> {
    const path = `/rates?${new URLSearchParams({ base: BASE_CURRENCY, ...query })}`;
    const timeoutError = new Error(`The rate provider exceeded timeoutMs=${timeoutMs} for ${path}`);

    return runWithTimeout({ signal, timeoutMs, timeoutError }, async (requestSignal) => {
      const response = await fetch(apiUrl.replace(/\/$/, '') + path, { signal: requestSignal });
      const body = await response.text();
      if (response.ok) return parseFrankfurterRows(JSON.parse(body));

      throw new RetryAfterError(
        `The rate provider answered status=${response.status} for ${path}`,
        (Number(response.headers.get('retry-after')) || 0) * 1000
      );
    });
  }

  return {
    fetchLatestRates: (signal) => fetchRates({}, signal),
    fetchRateRange: (range, signal) =>
      fetchRates({ from: range.startDate, to: range.endDate }, signal),
  };
}
