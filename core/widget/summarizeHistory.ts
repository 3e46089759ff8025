import Big from 'big.js';
import dayjs from 'dayjs';

import type { WidgetChange, WidgetPair, WidgetTrend } from './widgetSnapshot';
import type { RatePoint } from '../api/history';
import { formatPercentChange } from '../money/formatPercent';
import { formatRate } from '../money/formatRate';
import type { Quote } from '../money/quote';

/** Spans a weekend and a holiday. Against an older point the change would not be a daily one. */
const MAX_CHANGE_SPAN_DAYS = 5;
const LINE_DECIMALS = 3;
const FLAT_LINE_LEVEL = 0.5;

export type DatedRate = Pick<RatePoint, 'date' | 'rate'>;

function buildChange(previousRate: number, latestRate: number, locale: string): WidgetChange {
  const percent = new Big(latestRate).div(previousRate).minus(1).times(100);
  const text = formatPercentChange(percent, locale);
  if (text.startsWith('+')) return { direction: 'up', text: text.replace('+', '▲ ') };
  if (text.startsWith('−')) return { direction: 'down', text: text.replace('−', '▼ ') };
  return { direction: 'flat', text };
}

function buildTrend(rates: number[], locale: string): WidgetTrend {
  const minRate = Math.min(...rates);
  const maxRate = Math.max(...rates);
  const minText = formatRate(new Big(minRate), locale);
  const maxText = formatRate(new Big(maxRate), locale);
  const line = rates.map((rate) =>
    minText === maxText
      ? FLAT_LINE_LEVEL
      : Number(((rate - minRate) / (maxRate - minRate)).toFixed(LINE_DECIMALS))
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
  const coversQuoteDate = history.some(({ date }) => date >= quoteDate);
  const earlierPoints = coversQuoteDate ? history.slice(0, -1) : history;
  const previousPoint = earlierPoints.at(-1);
  if (!previousPoint) return {};

  const latestRate = quote.marketRate.toNumber();
  const trend = buildTrend([...earlierPoints.map(({ rate }) => rate), latestRate], locale);
  if (dayjs(quoteDate).diff(previousPoint.date, 'day') > MAX_CHANGE_SPAN_DAYS) return { trend };
  return { change: buildChange(previousPoint.rate, latestRate, locale), trend };
}
