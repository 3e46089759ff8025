import Big from 'big.js';

import type { WidgetConversion } from './widgetSnapshot';
import { getCurrency } from '../currency/catalog';
import { calculatePaidAmount, type RuleParameters } from '../money/calculatePaidAmount';
import { getCurrencyAffixes } from '../money/formatAmount';
import type { Quote } from '../money/quote';

function describeCurrency(code: string, locale: string): WidgetConversion['from'] {
  return { code, decimals: getCurrency(code).decimals, ...getCurrencyAffixes(code, locale) };
}

/** The paid amount is linear in the amount, so two samples give its coefficients. */
function getRuleCoefficients(marketRate: Big, rule: RuleParameters): WidgetConversion['rule'] {
  const offset = calculatePaidAmount(new Big(0), marketRate, rule);
  const factor = calculatePaidAmount(new Big(1), marketRate, rule).minus(offset);
  return { factor: factor.toFixed(), offset: offset.toFixed() };
}

/** Returns what a runtime without core/ needs to convert and format an amount. */
export function buildConversion(
  { pair, marketRate, rule }: Quote,
  locale: string
): WidgetConversion {
  return {
    from: describeCurrency(pair.from, locale),
    to: describeCurrency(pair.to, locale),
    rate: marketRate.toFixed(),
    ...(rule && { rule: getRuleCoefficients(marketRate, rule) }),
  };
}
