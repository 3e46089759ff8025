import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ScanItem } from '~/entity/scan';

import { EditableLine } from '../EditableLine';
import { ItemLabel } from '../ItemLabel';
import { StackedPrices } from '../StackedPrices';

export function TagPriceRow({ item }: { item: ScanItem }): ReactNode {
  return (
    <EditableLine lineId={item.id} className="flex-row items-center gap-3 px-4 py-3">
      <View className="flex-1">
        <ItemLabel item={item} />
      </View>
      <StackedPrices amount={item.amount} />
    </EditableLine>
  );
}
