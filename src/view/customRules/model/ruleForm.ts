import Big from 'big.js';
import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { CurrencyPair } from '@core/currency/currencyPair';
import type { CustomRuleInput } from '@core/money/customRule';
import { formatEditableDecimal } from '@core/money/formatDecimal';
import { parseAmountInput } from '@core/money/parseAmountInput';

export const MAX_RULE_NAME_LENGTH = 30;
const MAX_FEE_PCT = 20;
const ZERO = new Big(0);

export interface RuleFormValues extends CurrencyPair {
  name: string;
  fixedRate: string;
  isFixedRateInverted: boolean;
  feePct: string;
  flatFee: string;
  isActive: boolean;
}

export function createRuleFormSchema(
  locale: string,
  t: TFunction
): z.ZodType<CustomRuleInput, RuleFormValues> {
  const optionalDecimal = z
    .string()
    .refine(
      (text) => text === '' || parseAmountInput(text, locale) !== null,
      t('rules.errors.notNumber')
    )
    .transform((text) => parseAmountInput(text, locale));
  const fee = optionalDecimal.transform((value) => value ?? ZERO);

  return z.object({
    from: z.string(),
    to: z.string(),
    name: z.string().transform((name) => name.trim() || null),
    fixedRate: optionalDecimal.refine(
      (rate) => rate === null || rate.gt(0),
      t('rules.errors.fixedRate')
    ),
    isFixedRateInverted: z.boolean(),
    feePct: fee.refine(
      (feePct) => feePct.lte(MAX_FEE_PCT),
      t('rules.errors.feePct', { max: MAX_FEE_PCT })
    ),
    // A number field accepts no minus sign, so neither fee can be negative.
    flatFee: fee,
    isActive: z.boolean(),
  });
}

export function getRuleFormValues(rule: CustomRuleInput, locale: string): RuleFormValues {
  function formatField(value: Big | null): string {
    return value === null || value.eq(0) ? '' : formatEditableDecimal(value.toFixed(), locale);
  }

  const { from, to, isFixedRateInverted, isActive } = rule;
  return {
    from,
    to,
    name: rule.name ?? '',
    fixedRate: formatField(rule.fixedRate),
    isFixedRateInverted,
    feePct: formatField(rule.feePct),
    flatFee: formatField(rule.flatFee),
    isActive,
  };
}
