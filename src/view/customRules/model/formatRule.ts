import { t } from 'i18next';

import { swapPair } from '@core/currency/currencyPair';
import type { CustomRuleInput } from '@core/money/customRule';
import { formatAmount } from '@core/money/formatAmount';
import { formatDecimal } from '@core/money/formatDecimal';
import { formatPercent } from '@core/money/formatPercent';

/** Formats the fixed rate as it was typed, such as "1 USD = 148 JPY". */
export function formatRuleRate(rule: CustomRuleInput, locale: string): string {
  if (!rule.fixedRate) return t('rules.marketRate');
  const { from, to } = rule.isFixedRateInverted ? swapPair(rule) : rule;
  return `1 ${from} = ${formatDecimal(rule.fixedRate.toFixed(), locale)} ${to}`;
}

/** Formats the rate and the non-zero fees, such as "Market rate + 2.5% + ¥110". */
export function formatRuleTerms(rule: CustomRuleInput, locale: string): string {
  const terms = [formatRuleRate(rule, locale)];
  if (rule.feePct.gt(0)) terms.push(formatPercent(rule.feePct, locale));
  if (rule.flatFee.gt(0)) terms.push(formatAmount(rule.flatFee, rule.from, locale));
  return terms.join(' + ');
}

export function formatRuleName({ name, from }: CustomRuleInput): string {
  return name ?? t('rules.defaultName', { code: from });
}
