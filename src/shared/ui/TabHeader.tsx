import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  accessory?: ReactNode;
}

export function TabHeader({ title, subtitle, accessory }: TabHeaderProps): ReactNode {
  return (
    <View className="min-h-16 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 px-4 py-2.5">
      <View className="max-w-[78%] grow pl-1">
        <Text role="heading" variant="title">
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="foreground-secondary">
            {subtitle}
          </Text>
        )}
      </View>
      {accessory}
    </View>
  );
}
