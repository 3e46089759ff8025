import type { ReactNode } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

const DURATION_MS = 3000;
export const ACTION_TOAST_DURATION_MS = 6000;
/** Clears the action bar, and the tab bar with an ad above it. */
const BOTTOM_OFFSET = 114;
const TOP_OFFSET = 8;

interface ToastContent {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress(): void };
}

interface ToastCardProps extends ToastContent {
  /** A dismissed toast stays mounted outside the screen. */
  isVisible: boolean;
}

function ToastCard({ message, isError, action, isVisible }: ToastCardProps): ReactNode {
  function handleActionPress(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <View
      aria-hidden={!isVisible}
      className="mx-4 flex-row items-center gap-2.5 self-stretch rounded-button bg-foreground px-4">
      <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} color="background" />
      <Text variant="label" color="background" className="flex-1 py-4">
        {message}
      </Text>
      {action && (
        <PressableScale onPress={handleActionPress} className="min-h-11 min-w-11 justify-center">
          <Text variant="body-strong" color="background" className="underline">
            {action.label}
          </Text>
        </PressableScale>
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  card: ({ props, isVisible }) => <ToastCard {...props} isVisible={isVisible} />,
};

export function showToast(content: ToastContent): void {
  AccessibilityInfo.announceForAccessibility(content.message);
  Toast.show({
    type: 'card',
    props: content,
    // An error often follows typing, when the keyboard covers the bottom of the screen.
    position: content.isError ? 'top' : 'bottom',
    visibilityTime: content.action ? ACTION_TOAST_DURATION_MS : DURATION_MS,
  });
}

export function hideToast(): void {
  Toast.hide();
}

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  const toast = (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + TOP_OFFSET}
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
  if (Platform.OS !== 'ios') return toast;

  // iOS presents sheets and modals above the root view.
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {toast}
    </FullWindowOverlay>
  );
}
