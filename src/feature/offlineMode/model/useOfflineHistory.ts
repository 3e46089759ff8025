import type { HistoryRange } from '@core/api/history';
import type { CurrencyPair } from '@core/currency/currencyPair';
import { useStoredHistory, type StoredHistory } from '~/entity/rateHistory';

import { isOfflineRange, OFFLINE_RANGE } from './offlinePolicy';

/** Returns the history that offline mode has stored for `pair` and `range`, if any. */
export function useOfflineHistory(pair: CurrencyPair, range: HistoryRange): StoredHistory | null {
  const history = useStoredHistory(pair, OFFLINE_RANGE, range);
  return isOfflineRange(range) ? history : null;
}
