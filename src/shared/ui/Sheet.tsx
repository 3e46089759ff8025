import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { navigateBack } from '../lib/navigateBack';

/** Leaves room between a focused field and the keyboard for the field's error. */
const KEYBOARD_CLEARANCE = 64;

interface SheetProps {
  title: string;
  children: ReactNode;
}

/** The content of a `formSheet` route. iOS resizes its root scroll view to the detent. */
export function Sheet({ title, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      nestedScrollEnabled
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: insets.bottom }}>
      <View className="gap-2 rounded-t-sheet border-t border-border px-4 pb-4 pt-5">
        <View className="flex-row items-center gap-3 pb-1 pl-1">
          <Text role="heading" variant="heading" className="flex-1">
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={navigateBack} />
        </View>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}
