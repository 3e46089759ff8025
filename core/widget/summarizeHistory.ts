import Big from 'big.js';
import dayjs from 'dayjs';
import { round } from 'es-toolkit';

import type { WidgetChange, WidgetPair, WidgetTrend } from './widgetSnapshot';
import { formatPercentChange, getChangeDirection } from '../money/formatPercent';
import { formatRate } from '../money/formatRate';
import type { Quote } from '../money/quote';
import type { DatedRate } from '../rate/dailyRate';
import { summarizeSeries, type SeriesSummary } from '../rate/summarizeSeries';

/** Spans a weekend and a holiday. Against an older point the change would not be a daily one. */
const MAX_CHANGE_SPAN_DAYS = 5;
const LINE_DECIMALS = 3;
const FLAT_LINE_LEVEL = 0.5;

function buildChange({ changePercent }: SeriesSummary, locale: string): WidgetChange {
  const text = formatPercentChange(changePercent, locale).replace('+', '▲ ').replace('−', '▼ ');
  return { direction: getChangeDirection(changePercent), text };
}

function buildTrend({ points, min, max }: SeriesSummary, locale: string): WidgetTrend {
  const minText = formatRate(new Big(min.rate), locale);
  const maxText = formatRate(new Big(max.rate), locale);
  const line = points.map(({ rate }) =>
    minText === maxText
      ? FLAT_LINE_LEVEL
      : round((rate - min.rate) / (max.rate - min.rate), LINE_DECIMALS)
  );
  return { line, minText, maxText };
}

/** Returns the daily change and the line of `history`, which ends at the rate of `quote`. */
export function summarizeHistory(
  quote: Quote,
  history: DatedRate[],
  locale: string
): Pick<WidgetPair, 'change' | 'trend'> {
  const quoteDate = quote.rateDate ?? quote.fetchedAt.slice(0, 'YYYY-MM-DD'.length);
  const lastDate = history.at(-1)?.date ?? quoteDate;
  const latestDate = lastDate > quoteDate ? lastDate : quoteDate;
  const points = [
    ...history.filter(({ date }) => date < latestDate),
    { date: latestDate, rate: quote.marketRate.toNumber() },
  ];
  const month = summarizeSeries(points);
  const day = summarizeSeries(points.slice(-2));
  if (!month || !day || points.length < 2) return {};

  const isDaily = dayjs(latestDate).diff(day.first.date, 'day') <= MAX_CHANGE_SPAN_DAYS;
  return { ...(isDaily && { change: buildChange(day, locale) }), trend: buildTrend(month, locale) };
}
