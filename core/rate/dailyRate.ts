export const BASE_CURRENCY = 'USD';

export interface DailyRate {
  code: string;
  /** YYYY-MM-DD. */
  date: string;
  /** Units of `code` per one unit of BASE_CURRENCY. */
  rate: number;
}

/** One point of a series whose currencies are known from the context. */
export type DatedRate = Pick<DailyRate, 'date' | 'rate'>;
