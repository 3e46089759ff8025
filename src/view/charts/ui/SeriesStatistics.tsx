import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatPercentChange } from '@core/money/formatPercent';
import type { SeriesSummary } from '@core/rate/summarizeSeries';
import { useLocale } from '~/shared/i18n';

import { StatisticTile } from './StatisticTile';
import { getChangeAppearance } from '../model/getChangeAppearance';
import { usePointFormatter } from '../model/usePointFormatter';

/** Shows empty tiles without a `summary`. */
export function SeriesStatistics({ summary }: { summary?: SeriesSummary }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const formatPoint = usePointFormatter();
  const min = summary && formatPoint(summary.min);
  const max = summary && formatPoint(summary.max);
  const change = summary && {
    value: formatPercentChange(summary.changePercent, locale),
    detail: t('charts.fromRate', { rate: formatPoint(summary.first).rate }),
    color: getChangeAppearance(summary.changePercent).color,
  };
  return (
    <View className="flex-row flex-wrap gap-2">
      <StatisticTile label={t('charts.min')} value={min?.rate} detail={min?.date} />
      <StatisticTile label={t('charts.max')} value={max?.rate} detail={max?.date} />
      <StatisticTile label={t('charts.change')} {...change} />
    </View>
  );
}
