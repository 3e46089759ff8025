import { mapValues } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { getCurrencyName } from '@core/currency/currencyNames';
import type { CurrencyPair } from '@core/currency/currencyPair';
import { formatPercentChange } from '@core/money/formatPercent';
import type { SeriesSummary } from '@core/rate/summarizeSeries';
import { useLocale } from '~/shared/i18n';

import { usePointFormatter } from './usePointFormatter';

/** Returns the text that a screen reader speaks instead of the chart. */
export function useChartDescription(pair: CurrencyPair, summary: SeriesSummary): string {
  const { t, i18n } = useTranslation();
  const locale = useLocale();
  const formatPoint = usePointFormatter();
  const { first, latest, min, max, changePercent } = summary;
  return t('charts.summary', {
    from: getCurrencyName(pair.from, i18n.language),
    to: getCurrencyName(pair.to, i18n.language),
    change: formatPercentChange(changePercent, locale),
    ...mapValues({ first, latest, min, max }, (point) =>
      t('charts.rateOnDate', formatPoint(point))
    ),
  });
}
