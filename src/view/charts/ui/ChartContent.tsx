import Big from 'big.js';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { HistoryRange } from '@core/api/history';
import type { CurrencyPair } from '@core/currency/currencyPair';
import { useQuote } from '~/feature/quote';
import { StateMessage } from '~/shared/ui';

import { ChangeBadge } from './ChangeBadge';
import { ChartSkeleton } from './ChartSkeleton';
import { RateChart } from './plot/RateChart';
import { RateHeadline } from './RateHeadline';
import type { ChartSeries } from '../model/useChartSeries';

const UNAVAILABLE_APPEARANCES = {
  unreachable: { icon: 'cloud-offline-outline', tone: 'warning' },
  failed: { icon: 'alert-circle-outline', tone: 'warning' },
  empty: { icon: 'analytics-outline', tone: 'subtle' },
} as const;

interface ChartContentProps {
  pair: CurrencyPair;
  range: HistoryRange;
  series: ChartSeries;
}

export function ChartContent({ pair, range, series }: ChartContentProps): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const quote = useQuote(pair);

  switch (series.status) {
    case 'unavailable':
      return (
        <StateMessage
          {...UNAVAILABLE_APPEARANCES[series.reason]}
          title={t(`charts.${series.reason}.title`)}
          message={t(`charts.${series.reason}.message`)}
          isAnnounced={isFocused}
          action={{
            label: t('common.tryAgain'),
            onPress: series.reloadSeries,
            isLoading: series.isReloading,
          }}
        />
      );
    case 'loading':
      return (
        <View className="grow px-4 pt-4">
          <RateHeadline pair={pair} rate={quote?.marketRate} rateDate={quote?.rateDate ?? null} />
          <ChartSkeleton />
        </View>
      );
    case 'loaded':
      return (
        <View className="grow px-4 pt-4">
          <RateHeadline
            pair={pair}
            rate={new Big(series.summary.latest.rate)}
            rateDate={series.summary.latest.date}
          />
          <ChangeBadge summary={series.summary} range={range} />
          <RateChart pair={pair} summary={series.summary} />
        </View>
      );
  }
}
