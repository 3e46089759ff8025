import type { AxiosInstance } from 'axios';

import { historyResponseSchema, type HistoryRange } from '@core/api/history';
import { formatPairCode, type CurrencyPair } from '@core/currency/currencyPair';
import type { DatedRate } from '@core/rate/dailyRate';

export async function fetchRateHistory(
  apiClient: AxiosInstance,
  pair: CurrencyPair,
  range: HistoryRange,
  signal?: AbortSignal
): Promise<DatedRate[]> {
  const params = { pair: formatPairCode(pair), range };
  const response = await apiClient.get('/history', { params, signal });
  return historyResponseSchema.parse(response.data).map(({ date, rate }) => ({ date, rate }));
}
