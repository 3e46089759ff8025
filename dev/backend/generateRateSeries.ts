import type { BaseRates } from '@core/money/getMarketRate';
import type { DailyRate } from '@core/rate/dailyRate';

import { getDailyReturn } from './getDailyReturn';
import type { DateRange } from '../../server/rate/RateProvider';
import { addDays } from '../../server/utcDate';

/** Returns a random walk for each currency, in date order, that ends at `latestRates`. */
export function generateRateSeries(
  latestRates: BaseRates,
  { startDate, endDate }: DateRange
): DailyRate[] {
  const days: DailyRate[][] = [];
  let day = Object.entries(latestRates).map(([code, rate]) => ({ code, date: endDate, rate }));

  for (let date = endDate; date >= startDate; date = addDays(date, -1)) {
    days.push(day);
    const previousDate = addDays(date, -1);
    day = day.map(({ code, rate }) => ({
      code,
      date: previousDate,
      rate: rate / Math.exp(getDailyReturn(code, date)),
    }));
  }
  return days.reverse().flat();
}
