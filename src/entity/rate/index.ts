export { getRateSnapshot, saveRateSnapshot } from './api/rateSnapshotQueries';
export { refreshRates } from './model/refreshRates';
export { useRateSnapshot } from './model/useRateSnapshot';
