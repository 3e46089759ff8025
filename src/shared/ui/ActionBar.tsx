import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_BOTTOM_PADDING = 12;

/** The buttons pinned to the bottom of a screen. They wrap when large text needs the width. */
export function ActionBar({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-row flex-wrap gap-2 border-t border-border bg-surface px-4 pt-3"
      style={{ paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_PADDING) }}>
      {children}
    </View>
  );
}
