import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ScanItem } from '~/entity/scan';
import { Icon, PressableScale, Text } from '~/shared/ui';

import { useOrderActions } from '../../model/order/useOrderActions';

/** Adds one of a dish to the order and shows its quantity, which the order screen can lower. */
export function AddToOrderButton({ item }: { item: ScanItem }): ReactNode {
  const { increment } = useOrderActions(item);
  const isOrdered = item.orderQuantity > 0;
  const background = isOrdered ? 'bg-primary' : 'bg-primary-subtle';
  return (
    <PressableScale
      aria-label={increment.label}
      aria-valuetext={String(item.orderQuantity)}
      className="py-4 pl-3 pr-4"
      onPress={increment.onPress}>
      <View className={`size-8 items-center justify-center rounded-full ${background}`}>
        {isOrdered ? (
          <Text variant="body-strong" color="on-primary" maxFontSizeMultiplier={1.3}>
            {item.orderQuantity}
          </Text>
        ) : (
          <Icon name="add" color="primary" />
        )}
      </View>
    </PressableScale>
  );
}
