import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CachedRatesBadge } from './CachedRatesBadge';
import { SessionBadge } from './SessionBadge';

interface ViewfinderHeaderProps {
  modeSelector: ReactNode;
  /** The camera's switches. */
  children: ReactNode;
}

export function ViewfinderHeader({ modeSelector, children }: ViewfinderHeaderProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-row gap-2 pt-2" style={{ marginTop: insets.top }}>
      <View className="flex-1 gap-2">
        {modeSelector}
        <View className="min-h-11 items-center justify-center gap-1">
          <SessionBadge />
          <CachedRatesBadge />
        </View>
      </View>
      <View className="gap-2">{children}</View>
    </View>
  );
}
