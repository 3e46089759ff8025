import { HISTORY_RANGES, type HistoryRange } from '@core/api/history';
import { isFeatureUnlocked } from '@core/featureLimits';

export const OFFLINE_RANGE = '1Y';

export function isOfflineRange(range: HistoryRange): boolean {
  return HISTORY_RANGES.indexOf(range) <= HISTORY_RANGES.indexOf(OFFLINE_RANGE);
}

/** The setting outlasts an expired subscription, so that a renewal resumes offline mode. */
export function isOfflineModeActive(
  { offlineMode }: { offlineMode: boolean },
  { isPro }: { isPro: boolean }
): boolean {
  return offlineMode && isFeatureUnlocked('offlineMode', isPro);
}
