export { deleteStoredSeries, RATE_SERIES_QUERY_KEY } from './api/rateSeriesQueries';
export { getStoredHistory, type StoredHistory } from './model/getStoredHistory';
export { syncStoredSeries } from './model/syncStoredSeries';
export { useRateHistory } from './model/useRateHistory';
export { useStoredHistory } from './model/useStoredHistory';
