import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PriceChip, Text } from '~/shared/ui';

export function PaywallIllustration(): ReactNode {
  return (
    <View aria-hidden className="flex-row items-start justify-center pb-4 pt-2">
      <View className="-mr-3 -rotate-[9deg] rounded-button border border-border bg-white px-4 py-2">
        <Text variant="amount" color="on-highlight">
          ¥1,980
        </Text>
      </View>
      <View className="mt-8 rotate-[5deg]">
        <PriceChip price="$13.09" size="large" />
      </View>
    </View>
  );
}
