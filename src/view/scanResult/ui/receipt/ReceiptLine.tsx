import type Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountText, Text } from '~/shared/ui';

import { usePriceFormatter } from '../../model/usePriceFormatter';
import { EditableLine } from '../EditableLine';

interface ReceiptLineProps {
  lineId: string;
  /** `null` for a total that the receipt does not print. */
  amount: Big | null;
  children: ReactNode;
}

/** A label and two columns of prices, which move to a second line when they need the width. */
export function ReceiptLine({ lineId, amount, children }: ReceiptLineProps): ReactNode {
  const { t } = useTranslation();
  const formatPrices = usePriceFormatter();
  const prices = amount && formatPrices(amount);
  return (
    <EditableLine
      lineId={lineId}
      className="min-h-11 flex-row flex-wrap items-center justify-end gap-x-2 px-4 py-[11px]">
      <View className="grow basis-[36%] flex-row flex-wrap items-center gap-x-2">{children}</View>
      {prices ? (
        <View className="max-w-full flex-row items-center gap-2">
          {prices.originalPrice !== null && (
            <AmountText variant="body" color="foreground-secondary">
              {prices.originalPrice}
            </AmountText>
          )}
          <View className="min-w-[72px] shrink items-end">
            <AmountText>{prices.price}</AmountText>
          </View>
        </View>
      ) : (
        <Text variant="label" color="primary">
          {t('result.addAmount')}
        </Text>
      )}
    </EditableLine>
  );
}
