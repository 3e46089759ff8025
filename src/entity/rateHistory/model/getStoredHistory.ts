import { getRangeStartDate } from '@core/api/getRangeStartDate';
import type { HistoryRange } from '@core/api/history';
import { formatPairCode, type CurrencyPair } from '@core/currency/currencyPair';
import { calculatePairHistory } from '@core/rate/calculatePairHistory';
import type { DatedRate } from '@core/rate/dailyRate';
import type { AppDatabase } from '~/shared/database';

import { getSeriesCodes } from './getSeriesCodes';
import { getSeries } from '../api/rateSeriesQueries';

export interface StoredHistory {
  points: DatedRate[];
  /** The `ratesFetchedAt` of the older of the two series. */
  fetchedAt: string;
}

/**
 * Returns the last `range` of `pair` from the series of `storedRange`, or `null` when a side is not
 * stored. The range ends at the last stored date, so that days spent offline do not shorten it.
 */
export function getStoredHistory(
  database: AppDatabase,
  pair: CurrencyPair,
  storedRange: HistoryRange,
  range = storedRange
): StoredHistory | null {
  const currencyCodes = getSeriesCodes([pair.from, pair.to]);
  const series = getSeries(database, storedRange, currencyCodes);
  const dailyRates = series.flatMap(({ currencyCode, points }) =>
    points.map((point) => ({ code: currencyCode, ...point }))
  );
  const endDate = series
    .flatMap(({ points }) => points.at(-1)?.date ?? [])
    .sort()
    .at(-1);
  const [fetchedAt] = series.map(({ ratesFetchedAt }) => ratesFetchedAt).sort();
  if (series.length < currencyCodes.length || !endDate || !fetchedAt) return null;

  const startDate = getRangeStartDate(range, endDate);
  return { points: calculatePairHistory(formatPairCode(pair), dailyRates, startDate), fetchedAt };
}
