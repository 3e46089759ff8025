import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PairSelector } from '~/entity/currency';
import { Card, Screen, ScreenScrollView, TabHeader } from '~/shared/ui';

import { ChartContent } from './ChartContent';
import { RangeSelector } from './RangeSelector';
import { SeriesNotes } from './SeriesNotes';
import { SeriesStatistics } from './SeriesStatistics';
import { useChartPair } from '../model/useChartPair';
import { useChartRange } from '../model/useChartRange';
import { useChartSeries } from '../model/useChartSeries';

export function ChartsView(): ReactNode {
  const { t } = useTranslation();
  const { pair, selectPair } = useChartPair();
  const { range, lockedRanges, selectRange } = useChartRange();
  const series = useChartSeries(pair, range);
  const isLoaded = series.status === 'loaded';

  return (
    <Screen>
      <TabHeader title={t('common.tabs.charts')} />
      <ScreenScrollView className="gap-2">
        <PairSelector pair={pair} onChange={selectPair} />
        {isLoaded && (
          <SeriesNotes summary={series.summary} range={range} cachedAt={series.cachedAt} />
        )}
        <Card className="grow">
          <ChartContent pair={pair} range={range} series={series} />
          <View className="p-2">
            <RangeSelector range={range} lockedRanges={lockedRanges} selectRange={selectRange} />
          </View>
        </Card>
        <SeriesStatistics summary={isLoaded ? series.summary : undefined} />
      </ScreenScrollView>
    </Screen>
  );
}
