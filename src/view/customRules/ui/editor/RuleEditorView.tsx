import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isSamePair, pairParameterSchema } from '@core/currency/currencyPair';
import { useCustomRules } from '~/entity/customRule';
import { Sheet } from '~/shared/ui';

import { RuleForm } from './RuleForm';
import { useSpendingPair } from '../../model/useSpendingPair';

/** Edits the rule `id`, or the active rule of `pair`. Without either, it creates a rule. */
export function RuleEditorView(): ReactNode {
  const { t } = useTranslation();
  const parameters = useLocalSearchParams();
  const spendingPair = useSpendingPair();
  const pair = pairParameterSchema.safeParse(parameters.pair).data;
  const rules = useCustomRules();
  // Looked up once, because saving a new rule for `pair` must not replace the open form.
  const [pairRule] = useState(() =>
    rules.find((rule) => rule.isActive && pair && isSamePair(rule, pair))
  );
  const storedRule = rules.find(({ id }) => id === parameters.id) ?? pairRule;

  return (
    <Sheet title={t('rules.editorTitle')}>
      <RuleForm
        key={storedRule?.id}
        initialPair={pair ?? spendingPair}
        storedRule={storedRule}
        wasMoved={parameters.wasMoved === 'true'}
      />
    </Sheet>
  );
}
