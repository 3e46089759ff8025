import { buildCheatSheet } from './buildCheatSheet';
import { buildConversion } from './buildConversion';
import { summarizeHistory } from './summarizeHistory';
import { WIDGET_SNAPSHOT_VERSION, type WidgetPair, type WidgetSnapshot } from './widgetSnapshot';
import type { RatesResponse } from '../api/rates';
import { swapPair, type CurrencyPair } from '../currency/currencyPair';
import { buildQuote } from '../money/buildQuote';
import { getApplicableRules, type CustomRule } from '../money/customRule';
import { formatRate } from '../money/formatRate';
import { getNumberFormat } from '../money/getNumberFormat';
import type { Quote } from '../money/quote';
import type { DatedRate } from '../rate/dailyRate';

interface PairHistory extends CurrencyPair {
  /** The last 30 days, oldest first. */
  history: DatedRate[];
}

interface WidgetSnapshotInput extends Pick<WidgetSnapshot, 'locale' | 'update' | 'texts'> {
  rates: RatesResponse | null;
  pairs: PairHistory[];
  homeCurrency: string;
  rules: CustomRule[];
  entitlement: { isPro: boolean; expiresAt: Date | null };
}

function buildPair(
  { from, to, history }: PairHistory,
  { rates, rules, entitlement, homeCurrency, locale }: WidgetSnapshotInput
): WidgetPair | null {
  function getQuote(pair: CurrencyPair): Quote | null {
    return rates && buildQuote(pair, rates, getApplicableRules(rules, entitlement.isPro));
  }

  const quote = getQuote({ from, to });
  const swappedQuote = getQuote(swapPair({ from, to }));
  if (!quote || !swappedQuote) return null;

  const homeQuote = getQuote({ from: from === homeCurrency ? to : from, to: homeCurrency });
  return {
    from,
    to,
    rateText: formatRate(quote.marketRate, locale),
    ...summarizeHistory(quote, history, locale),
    conversion: buildConversion(quote, locale),
    swappedConversion: buildConversion(swappedQuote, locale),
    cheatSheet: buildCheatSheet(homeQuote ?? quote, locale),
  };
}

/** Builds the snapshot. A pair without a rate is left out. */
export function buildWidgetSnapshot(input: WidgetSnapshotInput): WidgetSnapshot {
  const { locale, entitlement, update, pairs, texts } = input;
  const { decimalMark, groupSeparator, upperGroupSize } = getNumberFormat(locale);
  return {
    version: WIDGET_SNAPSHOT_VERSION,
    locale,
    numberFormat: { decimalMark, groupSeparator, upperGroupSize },
    isPro: entitlement.isPro,
    ...(entitlement.expiresAt && { proExpiresAt: entitlement.expiresAt.getTime() }),
    ...(update && { update }),
    pairs: pairs.flatMap((pair) => buildPair(pair, input) ?? []),
    texts,
  };
}
