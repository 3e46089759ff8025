import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export function NumberBadge({ number }: { number: number }): ReactNode {
  return (
    <View className="size-7 items-center justify-center rounded-full bg-primary-subtle">
      <Text variant="label" color="primary" maxFontSizeMultiplier={1.4}>
        {number}
      </Text>
    </View>
  );
}
