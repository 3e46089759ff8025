import type { HistoryRange } from '@core/api/history';
import { formatPairCode, type CurrencyPair } from '@core/currency/currencyPair';
import { useDatabaseQuery } from '~/shared/services';

import { getStoredHistory, type StoredHistory } from './getStoredHistory';
import { RATE_SERIES_QUERY_KEY } from '../api/rateSeriesQueries';

export function useStoredHistory(
  pair: CurrencyPair,
  storedRange: HistoryRange,
  range: HistoryRange
): StoredHistory | null {
  return useDatabaseQuery(
    [...RATE_SERIES_QUERY_KEY, storedRange, formatPairCode(pair), range],
    (database) => getStoredHistory(database, pair, storedRange, range)
  );
}
