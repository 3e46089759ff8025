import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { HistoryRange } from '@core/api/history';
import { formatPercentChange } from '@core/money/formatPercent';
import type { SeriesSummary } from '@core/rate/summarizeSeries';
import { useLocale } from '~/shared/i18n';
import { formatDay } from '~/shared/lib/formatDate';
import { useNow } from '~/shared/lib/useNow';
import { Badge } from '~/shared/ui';

import { getChangeAppearance } from '../model/getChangeAppearance';
import { isShortSeries } from '../model/isShortSeries';

interface ChangeBadgeProps {
  summary: SeriesSummary;
  range: HistoryRange;
}

export function ChangeBadge({
  summary: { first, changePercent },
  range,
}: ChangeBadgeProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const now = useNow();
  const { icon, tone } = getChangeAppearance(changePercent);
  const change = formatPercentChange(changePercent, locale);
  const label = isShortSeries(first.date, range, now)
    ? t('charts.changeSince', { change, date: formatDay(first.date, now, locale) })
    : t(`charts.changeIn.${range}`, { change });
  return (
    <View className="flex-row">
      <Badge icon={icon} tone={tone} label={label} />
    </View>
  );
}
