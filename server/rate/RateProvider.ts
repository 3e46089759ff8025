import type { DailyRate } from '@core/rate/dailyRate';

/** Both dates are YYYY-MM-DD and inclusive. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

/** Both methods return catalog currencies only, and may omit any of them. */
export interface RateProvider {
  /** Returns the newest rate of each currency. */
  fetchLatestRates(signal: AbortSignal): Promise<DailyRate[]>;
  /** Returns the rates in effect at `range.startDate` and each later one. Gaps are not filled. */
  fetchRateRange(range: DateRange, signal: AbortSignal): Promise<DailyRate[]>;
}
