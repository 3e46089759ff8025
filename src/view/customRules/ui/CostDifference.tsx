import Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatAmount } from '@core/money/formatAmount';
import { formatPercent } from '@core/money/formatPercent';
import { roundAmount } from '@core/money/roundAmount';
import { useLocale } from '~/shared/i18n';
import { Text } from '~/shared/ui';

interface CostDifferenceProps {
  marketAmount: Big;
  /** `undefined` while the rule is invalid. */
  paidAmount: Big | undefined;
  currencyCode: string;
}

/** Shows what a rule adds to the market amount, as a bar, an amount and a percentage. */
export function CostDifference({
  marketAmount,
  paidAmount,
  currencyCode,
}: CostDifferenceProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const extraPercent = (paidAmount ?? marketAmount).div(marketAmount).minus(1).times(100);

  function describeDifference(): string {
    if (!paidAmount) return t('rules.fixFields');
    // The difference of the displayed amounts, so that the three figures agree to the cent.
    const difference = new Big(roundAmount(paidAmount, currencyCode)).minus(
      roundAmount(marketAmount, currencyCode)
    );
    if (difference.eq(0)) return t('rules.sameAsMarket');
    return t(difference.gt(0) ? 'rules.moreThanMarket' : 'rules.lessThanMarket', {
      amount: formatAmount(difference.abs(), currencyCode, locale),
      percent: formatPercent(extraPercent.abs(), locale),
    });
  }

  return (
    <View className="gap-2">
      <View className="h-2 flex-row gap-0.5">
        <View className="flex-[100] rounded-full bg-primary" />
        {extraPercent.gt(0) && (
          <View
            className="min-w-2 rounded-full bg-highlight"
            style={{ flex: extraPercent.toNumber() }}
          />
        )}
      </View>
      <Text variant="caption" color="foreground-secondary">
        {describeDifference()}
      </Text>
    </View>
  );
}
