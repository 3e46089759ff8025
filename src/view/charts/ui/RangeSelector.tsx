import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HISTORY_RANGES } from '@core/api/history';
import { SegmentedControl } from '~/shared/ui';

import type { ChartRange } from '../model/useChartRange';

export function RangeSelector({ range, lockedRanges, selectRange }: ChartRange): ReactNode {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      value={range}
      onChange={selectRange}
      options={HISTORY_RANGES.map((value) => {
        const isLocked = lockedRanges.includes(value);
        const period = t(`charts.periods.${value}`);
        return {
          value,
          label: t(`charts.ranges.${value}`),
          icon: isLocked ? 'lock-closed' : undefined,
          accessibilityLabel: isLocked ? t('charts.lockedPeriod', { period }) : period,
        };
      })}
    />
  );
}
