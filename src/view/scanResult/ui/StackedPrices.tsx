import type Big from 'big.js';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '~/shared/theme';
import { AmountText } from '~/shared/ui';

import { usePriceFormatter } from '../model/usePriceFormatter';

interface StackedPricesProps {
  amount: Big;
  color?: ColorName;
}

export function StackedPrices({ amount, color }: StackedPricesProps): ReactNode {
  const { price, originalPrice } = usePriceFormatter()(amount);
  return (
    <View className="min-h-10 max-w-[45%] items-end justify-center">
      <AmountText color={color}>{price}</AmountText>
      {originalPrice !== null && (
        <AmountText variant="caption" color={color ?? 'foreground-secondary'}>
          {originalPrice}
        </AmountText>
      )}
    </View>
  );
}
