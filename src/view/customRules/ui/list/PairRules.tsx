import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatPairTitle, type CurrencyPair } from '@core/currency/currencyPair';
import type { CustomRule } from '@core/money/customRule';
import { formatAmount } from '@core/money/formatAmount';
import { useApplicableRules } from '~/feature/quote';
import { useLocale } from '~/shared/i18n';
import { ListSection } from '~/shared/ui';

import { RuleRow } from './RuleRow';
import { rankRules } from '../../model/rankRules';
import type { RuleActions } from '../../model/useRuleActions';
import { useSamplePayment } from '../../model/useSamplePayment';

interface PairRulesProps {
  pair: CurrencyPair;
  rules: CustomRule[];
  actions: RuleActions;
}

/** Compares the rules of one pair by what the current amount would cost. */
export function PairRules({ pair, rules, actions }: PairRulesProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const payment = useSamplePayment(pair);
  const applicableIds = useApplicableRules().map(({ id }) => id);
  const pairText = formatPairTitle(pair);
  const title = payment
    ? t('rules.pairCost', {
        pair: pairText,
        amount: formatAmount(payment.amount, pair.from, locale),
      })
    : pairText;

  return (
    <ListSection title={title}>
      {rankRules(rules, payment).map(({ rule, ...rank }) => (
        <RuleRow
          key={rule.id}
          rule={rule}
          isPaused={rule.isActive && !applicableIds.includes(rule.id)}
          actions={actions}
          {...rank}
        />
      ))}
    </ListSection>
  );
}
