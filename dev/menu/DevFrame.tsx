import { registerDevMenuItems } from 'expo-dev-client';
import { useEffect, useState, type ReactNode } from 'react';
import { Platform, Pressable, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import type { ServicesProviderProps } from '~/shared/services';
import { Icon, Text } from '~/shared/ui';

import { DevMenu } from './DevMenu';
import { useDevSettings } from '../devSettings';

const isBrowser = Platform.OS === 'web';

/** Puts the collapsible dev menu above the app, so that it never covers a screen. */
export function DevFrame({ getServices, children }: ServicesProviderProps): ReactNode {
  const isMenuHidden = useDevSettings((settings) => settings.isMenuHidden);
  const [isExpanded, setIsExpanded] = useState(false);
  // On a phone the bar takes the top inset, which a full-screen modal needs to clear the status bar.
  const showsBar = isBrowser ? !isMenuHidden : isExpanded;

  useEffect(() => {
    if (isBrowser) return;
    void registerDevMenuItems([
      { name: 'Pennyglass dev menu', callback: () => setIsExpanded(true), shouldCollapse: true },
    ]);
  }, []);

  return (
    <View className="flex-1 bg-surface-subtle">
      {showsBar && (
        <Pressable
          role="button"
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          className="h-6 flex-row items-center justify-center gap-1"
          style={{ marginTop: initialWindowMetrics?.insets.top }}>
          <Text variant="tab" color="foreground-secondary">
            Dev menu
          </Text>
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            size={12}
            color="foreground-secondary"
          />
        </Pressable>
      )}
      {isExpanded && <DevMenu getServices={getServices} />}
      <View className="flex-1 overflow-hidden">{children}</View>
    </View>
  );
}
