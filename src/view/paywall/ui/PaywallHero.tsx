import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '~/shared/ui';

interface PaywallHeroProps {
  title: string;
  subtitle: string;
}

export function PaywallHero({ title, subtitle }: PaywallHeroProps): ReactNode {
  return (
    <View className="gap-1">
      <Text role="heading" variant="title" className="text-center">
        {title}
      </Text>
      <Text color="foreground-secondary" className="px-2 text-center">
        {subtitle}
      </Text>
    </View>
  );
}
