import type Big from 'big.js';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatAmount } from '@core/money/formatAmount';
import { Flag } from '~/entity/currency';
import { useLocale } from '~/shared/i18n';
import type { ColorName } from '~/shared/theme';
import { AmountText, Text } from '~/shared/ui';

interface ConversionRowProps {
  code: string;
  amount: Big;
  detail: string;
  amountColor?: ColorName;
  badge?: ReactNode;
}

export function ConversionRow({
  code,
  amount,
  detail,
  amountColor,
  badge,
}: ConversionRowProps): ReactNode {
  const locale = useLocale();
  return (
    <View className="flex-row items-center gap-3 px-4 py-3">
      <Flag code={code} />
      <View className="flex-1">
        <View className="flex-row items-center justify-between gap-3">
          <Text variant="body-strong">{code}</Text>
          <AmountText variant="amount" color={amountColor}>
            {formatAmount(amount, code, locale)}
          </AmountText>
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-1">
          <Text variant="caption" color="foreground-secondary" className="shrink">
            {detail}
          </Text>
          {badge}
        </View>
      </View>
    </View>
  );
}
