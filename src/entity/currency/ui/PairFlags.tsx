import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { CurrencyPair } from '@core/currency/currencyPair';

import { Flag } from './Flag';

export function PairFlags({ pair }: { pair: CurrencyPair }): ReactNode {
  return (
    <View className="flex-row">
      <Flag code={pair.from} size={28} />
      <View className="-ml-2">
        <Flag code={pair.to} size={28} />
      </View>
    </View>
  );
}
