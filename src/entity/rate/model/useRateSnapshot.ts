import { useDatabaseQuery } from '~/shared/services';

import {
  getRateSnapshot,
  RATE_SNAPSHOT_QUERY_KEY,
  type RateSnapshot,
} from '../api/rateSnapshotQueries';

export function useRateSnapshot(): RateSnapshot | null {
  return useDatabaseQuery(RATE_SNAPSHOT_QUERY_KEY, getRateSnapshot);
}
