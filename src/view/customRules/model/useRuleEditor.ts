import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo, useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { isSamePair, type CurrencyPair } from '@core/currency/currencyPair';
import { assessFixedRate, type FixedRateAssessment } from '@core/money/assessFixedRate';
import { getRuleParameters, type CustomRule, type CustomRuleInput } from '@core/money/customRule';
import { useLocale } from '~/shared/i18n';
import { createId } from '~/shared/lib/createId';
import { navigateBack } from '~/shared/lib/navigateBack';
import { showToast } from '~/shared/ui';

import { createRuleFormSchema, getRuleFormValues, type RuleFormValues } from './ruleForm';
import { useCreateBlankRule } from './useCreateBlankRule';
import { useDraftRecovery } from './useDraftRecovery';
import { useRuleActions } from './useRuleActions';
import { useSamplePayment, type SamplePayment } from './useSamplePayment';

export type RuleFormControl = Control<RuleFormValues, unknown, CustomRuleInput>;

export interface RuleEditor {
  control: RuleFormControl;
  values: RuleFormValues;
  /** `undefined` while a field is invalid. */
  rule: CustomRuleInput | undefined;
  payment: SamplePayment | null;
  rateAssessment: FixedRateAssessment;
  changePair(pair: CurrencyPair): void;
  flipRate(): void;
  setIsActive(isActive: boolean): void;
  submitRule(): void;
}

export function useRuleEditor(
  initialPair: CurrencyPair,
  storedRule: CustomRule | undefined
): RuleEditor {
  const { t } = useTranslation();
  const locale = useLocale();
  const createBlankRule = useCreateBlankRule();
  const { saveRule } = useRuleActions();
  // Fixed in advance, so that a double tap on Save stores one rule.
  const [id] = useState(() => storedRule?.id ?? createId());
  const [isSaved, setIsSaved] = useState(false);

  const schema = useMemo(() => createRuleFormSchema(locale, t), [locale, t]);
  const form = useForm({
    mode: 'onChange',
    resolver: zodResolver(schema),
    defaultValues: getRuleFormValues(storedRule ?? createBlankRule(initialPair), locale),
  });
  useDraftRecovery(form, id, isSaved);

  useEffect(() => {
    if (isSaved) navigateBack();
  }, [isSaved]);

  const values = useWatch({ control: form.control, compute: (formValues) => formValues });
  const rule = schema.safeParse(values).data;
  const payment = useSamplePayment(values);
  const fixedRate = rule && getRuleParameters(rule).fixedRate;

  function changePair(pair: CurrencyPair): void {
    if (isSamePair(pair, values)) return;
    // A fixed rate belongs to its pair, and a flat fee to its source currency.
    const flatFee = pair.from === values.from ? values.flatFee : '';
    const { isFixedRateInverted } = createBlankRule(pair);
    form.reset(
      { ...values, ...pair, fixedRate: '', isFixedRateInverted, flatFee },
      { keepDefaultValues: true }
    );
  }

  function confirmSave(): void {
    showToast({ message: t('rules.saved', { code: values.from }) });
    setIsSaved(true);
  }

  return {
    control: form.control,
    values,
    rule,
    payment,
    rateAssessment:
      fixedRate && payment ? assessFixedRate(fixedRate, payment.marketRate) : 'plausible',
    changePair,
    flipRate: () =>
      form.setValue('isFixedRateInverted', !values.isFixedRateInverted, { shouldDirty: true }),
    setIsActive: (isActive) => form.setValue('isActive', isActive, { shouldDirty: true }),
    submitRule: form.handleSubmit((input) => saveRule({ ...input, id }, confirmSave)),
  };
}
