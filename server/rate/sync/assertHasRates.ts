import { BASE_CURRENCY, type DailyRate } from '@core/rate/dailyRate';

/** A provider that is still loading its own data answers without rates, so the sync must retry. */
export function assertHasRates(rates: DailyRate[], period: string): void {
  if (rates.every(({ code }) => code === BASE_CURRENCY)) {
    throw new Error(`The rate provider returned no rates for period=${period}`);
  }
}
