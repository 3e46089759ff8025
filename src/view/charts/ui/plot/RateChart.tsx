import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { CurrencyPair } from '@core/currency/currencyPair';
import type { SeriesSummary } from '@core/rate/summarizeSeries';

import { ChartLine } from './ChartLine';
import { Crosshair } from './Crosshair';
import { DateLabels } from './DateLabels';
import { RateLabels } from './RateLabels';
import { buildChartGeometry, type PlotSize } from '../../model/buildChartGeometry';
import { buildRateAxis } from '../../model/buildRateAxis';
import { useChartDescription } from '../../model/useChartDescription';

interface RateChartProps {
  pair: CurrencyPair;
  summary: SeriesSummary;
}

export function RateChart({ pair, summary }: RateChartProps): ReactNode {
  const description = useChartDescription(pair, summary);
  const [plotSize, setPlotSize] = useState<PlotSize>();
  const rateAxis = useMemo(() => buildRateAxis(summary.min.rate, summary.max.rate), [summary]);
  const geometry = useMemo(
    () => plotSize && buildChartGeometry(summary, rateAxis, plotSize),
    [summary, rateAxis, plotSize]
  );

  return (
    <View accessible role="img" aria-label={description} className="grow pt-8">
      <View className="min-h-36 grow flex-row gap-3">
        <View className="flex-1" onLayout={({ nativeEvent }) => setPlotSize(nativeEvent.layout)}>
          {geometry && <ChartLine geometry={geometry} />}
          {geometry && <Crosshair geometry={geometry} />}
        </View>
        <RateLabels ticks={rateAxis.ticks} />
      </View>
      <View className="h-5">{geometry && <DateLabels dateScale={geometry.dateScale} />}</View>
    </View>
  );
}
