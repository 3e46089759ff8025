import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CurrencyPair } from '@core/currency/currencyPair';
import { calculatePaidAmount } from '@core/money/calculatePaidAmount';
import { getRuleParameters, type CustomRuleInput } from '@core/money/customRule';
import { formatAmount } from '@core/money/formatAmount';
import { useLocale } from '~/shared/i18n';
import { AmountText, Card, Text } from '~/shared/ui';

import type { SamplePayment } from '../../model/useSamplePayment';
import { CostDifference } from '../CostDifference';

interface CostPreviewProps {
  pair: CurrencyPair;
  payment: SamplePayment;
  /** `undefined` while a field is invalid. */
  rule: CustomRuleInput | undefined;
}

export function CostPreview({
  pair,
  payment: { amount, marketRate },
  rule,
}: CostPreviewProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const marketAmount = amount.times(marketRate);
  const paidAmount = rule && calculatePaidAmount(amount, marketRate, getRuleParameters(rule));

  return (
    <Card className="gap-2.5 p-4">
      <View className="flex-row items-end gap-3">
        <View accessible className="flex-1">
          <Text variant="caption" color="foreground-secondary">
            {t('rules.atMarket', { amount: formatAmount(amount, pair.from, locale) })}
          </Text>
          <AmountText variant="title" align="left">
            {formatAmount(marketAmount, pair.to, locale)}
          </AmountText>
        </View>
        <View accessible className="flex-1">
          <Text variant="caption" color="foreground-secondary">
            {t('rules.youPay')}
          </Text>
          <AmountText variant="title" color="warning" align="left">
            {paidAmount ? formatAmount(paidAmount, pair.to, locale) : '—'}
          </AmountText>
        </View>
      </View>
      <CostDifference marketAmount={marketAmount} paidAmount={paidAmount} currencyCode={pair.to} />
    </Card>
  );
}
