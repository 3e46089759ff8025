import { useState, type ReactNode, type Ref } from 'react';
import { RefreshControl, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { useRateRefresh } from '~/feature/rateRefresh';
import { useThemeColors } from '~/shared/theme';

/** The Done bar, plus the part of a row below its caret. */
const KEYBOARD_CLEARANCE = 100;

interface ConvertScrollViewProps {
  ref: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

/** Refreshes the rates on a pull, and keeps the edited row above the keyboard. */
export function ConvertScrollView({ ref, children }: ConvertScrollViewProps): ReactNode {
  const colors = useThemeColors();
  const { refreshNow } = useRateRefresh();
  // An automatic refresh shows no spinner.
  const [isPulled, setIsPulled] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsPulled(true);
    await refreshNow();
    setIsPulled(false);
  }

  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
      refreshControl={
        <RefreshControl
          refreshing={isPulled}
          onRefresh={handleRefresh}
          tintColor={colors.primary}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surface}
        />
      }>
      <View className="grow gap-2 px-4 pb-4">{children}</View>
    </KeyboardAwareScrollView>
  );
}
