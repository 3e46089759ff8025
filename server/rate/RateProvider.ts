export const BASE_CURRENCY = 'USD';

export interface DailyRate {
  code: string;
  /** YYYY-MM-DD. */
  date: string;
  /** Units of `code` per one unit of BASE_CURRENCY. */
  rate: number;
}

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
