import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CurrencyPair } from '@core/currency/currencyPair';
import type { CustomRule } from '@core/money/customRule';
import { Banner } from '~/shared/ui';

import { formatRuleName } from '../model/formatRule';
import { useMovableRule } from '../model/useMovableRule';
import { useRuleActions } from '../model/useRuleActions';

interface MoveRuleBannerProps {
  pair: CurrencyPair;
  /** Receives the rule as it was before the move. */
  onMoved(previousRule: CustomRule): void;
}

export function MoveRuleBanner({ pair, onMoved }: MoveRuleBannerProps): ReactNode {
  const { t } = useTranslation();
  const rule = useMovableRule(pair);
  const { moveRule } = useRuleActions();
  if (!rule) return null;

  return (
    <Banner
      icon="airplane"
      tone="subtle"
      message={t('rules.moveOffer', { name: formatRuleName(rule), code: pair.from })}
      action={{
        label: t('rules.move', { code: pair.from }),
        onPress: () => moveRule(rule, pair.from, () => onMoved(rule)),
      }}
    />
  );
}
