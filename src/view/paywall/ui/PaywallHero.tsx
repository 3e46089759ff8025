import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '~/shared/ui';

interface PaywallHeroProps {
  title: string;
  subtitle: string;
}

export function PaywallHero({ title, subtitle }: PaywallHeroProps): ReactNode {
  return (
    <View className="items-center gap-1">
      <Text role="heading" variant="title" className="text-center">
        {title}
      </Text>
      <Text color="foreground-secondary" className="max-w-[340px] text-center">
        {subtitle}
      </Text>
    </View>
  );
}
