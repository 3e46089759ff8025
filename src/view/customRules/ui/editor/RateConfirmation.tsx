import type Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CustomRuleInput } from '@core/money/customRule';
import { formatRateEquation } from '@core/money/formatRate';
import { useLocale } from '~/shared/i18n';
import { useAnnouncement } from '~/shared/lib/useAnnouncement';
import { Banner, Button } from '~/shared/ui';

import { formatRuleRate } from '../../model/formatRule';

interface RateConfirmationProps {
  rule: CustomRuleInput;
  marketRate: Big;
  onConfirm(): void;
}

/** Replaces the Save button when the fixed rate is far from the market rate. */
export function RateConfirmation({
  rule,
  marketRate,
  onConfirm,
}: RateConfirmationProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const message = t('rules.farFromMarket', {
    typedRate: formatRuleRate(rule, locale),
    marketRate: formatRateEquation(rule, marketRate, locale),
  });
  useAnnouncement(message);

  return (
    <>
      <Banner icon="warning-outline" message={message} />
      <Button label={t('rules.saveAnyway')} tone="neutral" onPress={onConfirm} />
    </>
  );
}
