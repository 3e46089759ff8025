import { isSamePair, type CurrencyPair } from '@core/currency/currencyPair';
import type { CustomRule } from '@core/money/customRule';
import { useApplicableRules } from '~/feature/quote';

/** Returns the rule that a traveller who now spends `pair.from` left behind in another currency. */
export function useMovableRule(pair: CurrencyPair): CustomRule | undefined {
  const rules = useApplicableRules();
  if (rules.some((rule) => isSamePair(rule, pair))) return undefined;
  return rules.find((rule) => rule.to === pair.to);
}
