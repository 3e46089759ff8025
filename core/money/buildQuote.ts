import { getRuleParameters, type CustomRule } from './customRule';
import { getMarketRate } from './getMarketRate';
import type { Quote } from './quote';
import type { RatesResponse } from '../api/rates';
import { isSamePair, type CurrencyPair } from '../currency/currencyPair';

/** Returns `null` when `snapshot` has no rate for a side of `pair`. */
export function buildQuote(
  pair: CurrencyPair,
  snapshot: RatesResponse,
  applicableRules: CustomRule[]
): Quote | null {
  const marketRate = getMarketRate(snapshot.rates, pair);
  if (!marketRate) return null;

  const { from, to } = pair;
  const [oldestRateDate] = [from, to].flatMap((code) => snapshot.rateDates[code] ?? []).sort();
  const rule = applicableRules.find((candidate) => isSamePair(candidate, pair));
  return {
    pair: { from, to },
    marketRate,
    fetchedAt: snapshot.fetchedAt,
    rateDate: oldestRateDate ?? null,
    rule: rule ? { id: rule.id, name: rule.name, ...getRuleParameters(rule) } : null,
  };
}
