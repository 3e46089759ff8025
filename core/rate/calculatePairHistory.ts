import { BASE_CURRENCY, type DailyRate } from './dailyRate';
import type { RatePoint } from '../api/history';
import { parsePairCode } from '../currency/currencyPair';

const SIGNIFICANT_DIGIT_COUNT = 8;

function compareByDate(first: DailyRate, second: DailyRate): number {
  if (first.date === second.date) return 0;
  return first.date < second.date ? -1 : 1;
}

/**
 * Returns a point for each date on which either currency has a rate, carrying the other forward.
 * Rates before `startDate` yield the point at `startDate`.
 */
export function calculatePairHistory(
  pair: string,
  dailyRates: DailyRate[],
  startDate: string
): RatePoint[] {
  const { from, to } = parsePairCode(pair);
  const currentRates = new Map([[BASE_CURRENCY, 1]]);
  const pairRatesByDate = new Map<string, number>();

  for (const { code, date, rate } of [...dailyRates].sort(compareByDate)) {
    currentRates.set(code, rate);
    const fromRate = currentRates.get(from);
    const toRate = currentRates.get(to);
    if (fromRate === undefined || toRate === undefined) continue;
    pairRatesByDate.set(date < startDate ? startDate : date, toRate / fromRate);
  }

  return Array.from(pairRatesByDate, ([date, rate]) => ({
    pair,
    date,
    rate: Number(rate.toPrecision(SIGNIFICANT_DIGIT_COUNT)),
  }));
}
