import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '~/shared/ui';

export function ViewfinderHint({ children }: { children: string }): ReactNode {
  return (
    <View className="self-center rounded-2xl bg-black/70 px-3 py-1.5">
      <Text variant="label" className="text-center">
        {children}
      </Text>
    </View>
  );
}
