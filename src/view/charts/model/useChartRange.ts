import type { HistoryRange } from '@core/api/history';
import { useSettings, useUpdateSettings } from '~/entity/settings';
import { useIsUnlocked, useRequestAccess } from '~/feature/featureGate';

const PRO_RANGES: HistoryRange[] = ['3Y', '5Y'];
const LONGEST_FREE_RANGE = '1Y';

export interface ChartRange {
  range: HistoryRange;
  lockedRanges: HistoryRange[];
  /** Opens the Paywall first when `range` is locked. */
  selectRange(range: HistoryRange): Promise<void>;
}

export function useChartRange(): ChartRange {
  const { chartRange } = useSettings();
  const updateSettings = useUpdateSettings();
  const requestAccess = useRequestAccess();
  const lockedRanges = useIsUnlocked('longCharts') ? [] : PRO_RANGES;

  async function selectRange(range: HistoryRange): Promise<void> {
    const isAllowed = !PRO_RANGES.includes(range) || (await requestAccess('longCharts'));
    if (isAllowed) updateSettings({ chartRange: range });
  }

  const range = lockedRanges.includes(chartRange) ? LONGEST_FREE_RANGE : chartRange;
  return { range, lockedRanges, selectRange };
}
