import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ScanItem } from '~/entity/scan';
import { Icon, PressableScale, Text } from '~/shared/ui';

import { useOrderActions } from '../../model/order/useOrderActions';

const TOUCH_TARGET = 'size-11 items-center justify-center';
const CIRCLE = 'size-8 items-center justify-center rounded-full';

/** Adds a dish to the order. The minus button appears below, so repeated taps keep their target. */
export function OrderControl({ item }: { item: ScanItem }): ReactNode {
  const { increment, decrement } = useOrderActions(item);
  const isOrdered = item.orderQuantity > 0;
  return (
    <View className="pt-2.5">
      <PressableScale
        aria-label={increment.label}
        aria-valuetext={String(item.orderQuantity)}
        className={TOUCH_TARGET}
        onPress={increment.onPress}>
        <View className={`${CIRCLE} ${isOrdered ? 'bg-primary' : 'bg-primary-subtle'}`}>
          {isOrdered ? (
            <Text variant="body-strong" color="on-primary" maxFontSizeMultiplier={1.3}>
              {item.orderQuantity}
            </Text>
          ) : (
            <Icon name="add" color="primary" />
          )}
        </View>
      </PressableScale>
      {isOrdered && (
        <PressableScale
          aria-label={decrement.label}
          className={TOUCH_TARGET}
          onPress={decrement.onPress}>
          <View className={`${CIRCLE} mb-3 bg-surface-subtle`}>
            <Icon name="remove" />
          </View>
        </PressableScale>
      )}
    </View>
  );
}
