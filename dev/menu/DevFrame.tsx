import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import type { ServicesProviderProps } from '~/shared/services';
import { Icon, Text } from '~/shared/ui';

import { DevMenu } from './DevMenu';
import { useDevSettings } from '../devSettings';

/** Puts the collapsible dev menu above the app, so that it never covers a screen. */
export function DevFrame({ getServices, children }: ServicesProviderProps): ReactNode {
  const isMenuHidden = useDevSettings((settings) => settings.isMenuHidden);
  const [isExpanded, setIsExpanded] = useState(false);
  if (isMenuHidden) return children;

  return (
    <View
      className="flex-1 bg-surface-subtle"
      style={{ paddingTop: initialWindowMetrics?.insets.top }}>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="h-6 flex-row items-center justify-center gap-1">
        <Text variant="tab" color="foreground-secondary">
          Dev menu
        </Text>
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          size={12}
          color="foreground-secondary"
        />
      </Pressable>
      {isExpanded && <DevMenu getServices={getServices} />}
      <View className="flex-1 overflow-hidden">{children}</View>
    </View>
  );
}
