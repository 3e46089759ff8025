import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatAmount } from '@core/money/formatAmount';
import { getPaidAmount } from '@core/money/quote';
import { useLocale } from '~/shared/i18n';
import { Badge, PressableScale } from '~/shared/ui';

import { costBreakdown, type Payment } from '../model/costBreakdown';

/** Extends the 22-point badge to a 44-point touch target. */
const HIT_SLOP = 11;

interface YouPayBadgeProps extends Payment {
  showsRuleName?: boolean;
}

/** Shows the cost under the pair's custom rule, if it has one, and opens the breakdown. */
export function YouPayBadge({ amount, quote, showsRuleName = false }: YouPayBadgeProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const paidAmount = getPaidAmount(amount, quote);
  if (!paidAmount) return null;

  const paidText = formatAmount(paidAmount, quote.pair.to, locale);
  const name = showsRuleName ? quote.rule?.name : null;
  const label = name
    ? t('rates.youPayWith', { amount: paidText, name })
    : t('rates.youPay', { amount: paidText });
  return (
    <PressableScale
      hitSlop={HIT_SLOP}
      className="max-w-full shrink flex-row"
      onPress={() => costBreakdown.openModal({ amount, quote })}>
      <Badge icon="card" tone="warning" label={label} />
    </PressableScale>
  );
}
