import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Text } from '~/shared/ui';

/** Occupies the height of a standard 320 × 50 banner. */
export function PlaceholderAd(): ReactNode {
  return (
    <View className="h-[50px] flex-row items-center justify-center gap-2 border-t border-border bg-surface-subtle">
      <Icon name="megaphone-outline" size={16} color="foreground-secondary" />
      <Text variant="caption" color="foreground-secondary">
        Advertisement
      </Text>
    </View>
  );
}
