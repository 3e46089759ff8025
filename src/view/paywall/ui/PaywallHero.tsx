import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PriceChip, Text } from '~/shared/ui';

interface PaywallHeroProps {
  title: string;
  subtitle: string;
}

export function PaywallHero({ title, subtitle }: PaywallHeroProps): ReactNode {
  return (
    <View className="gap-1">
      <View aria-hidden className="flex-row items-start justify-center pb-3 pt-2">
        <View className="-mr-3 -rotate-[9deg] rounded-button border border-border bg-white px-4 py-2">
          <Text variant="amount" color="on-highlight">
            ¥1,980
          </Text>
        </View>
        <View className="mt-8 rotate-[5deg]">
          <PriceChip price="$13.09" size="large" />
        </View>
      </View>
      <Text role="heading" variant="title" className="text-center">
        {title}
      </Text>
      <Text color="foreground-secondary" className="text-center">
        {subtitle}
      </Text>
    </View>
  );
}
