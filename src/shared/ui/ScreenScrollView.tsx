import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ScreenScrollViewProps {
  className?: string;
  children: ReactNode;
}

/** A screen's scrolling content, with the screen margins and clear of the home indicator. */
export function ScreenScrollView({ className = '', children }: ScreenScrollViewProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}>
      <View className={`grow px-4 pb-4 ${className}`}>{children}</View>
    </ScrollView>
  );
}
