import { LRUCache } from 'lru-cache';

import { parsePairCode } from '@core/currency/currencyPair';
import { calculatePairHistory } from '@core/rate/calculatePairHistory';
import type { DailyRate } from '@core/rate/dailyRate';

import { findRateSeries } from './findRateSeries';
import type { Database } from '../database/Database';
import { historyRevision } from '../database/schema';
import { type EncodedJson, encodeJson } from '../http/encodedJson';

/** A five-year series or response takes about 130 KB. */
const MAX_CACHE_ENTRY_COUNT = 200;

type Cache<Value> = (key: string, loadValue: () => Promise<Value>) => Promise<Value>;
type HistoryLoader = (pair: string, startDate: string) => Promise<EncodedJson>;

function createCache<Value extends object>(): Cache<Value> {
  const cache = new LRUCache<string, Value, () => Promise<Value>>({
    max: MAX_CACHE_ENTRY_COUNT,
    // Otherwise, evicting an entry that is still loading fails its requests.
    ignoreFetchAbort: true,
    fetchMethod: (_key, _staleValue, { context: loadValue }) => loadValue(),
  });
  return (key, loadValue) => cache.forceFetch(key, { context: loadValue });
}

/** Caches each currency's series and each response until the stored history changes. */
export function createHistoryLoader(database: Database): HistoryLoader {
  const getCachedSeries = createCache<DailyRate[]>();
  const getCachedResponse = createCache<EncodedJson>();

  return async (pair, startDate) => {
    const [history] = await database.select().from(historyRevision);
    const keyPrefix = `${history?.revision}/${startDate}/`;

    function loadSeries(code: string): Promise<DailyRate[]> {
      return getCachedSeries(keyPrefix + code, () => findRateSeries(database, code, startDate));
    }

    return getCachedResponse(keyPrefix + pair, async () => {
      const { from, to } = parsePairCode(pair);
      const [fromRates, toRates] = await Promise.all([loadSeries(from), loadSeries(to)]);
      return encodeJson(calculatePairHistory(pair, [...fromRates, ...toRates], startDate));
    });
  };
}
