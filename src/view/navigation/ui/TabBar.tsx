import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TabButton } from './TabButton';
import { TABS } from '../model/tabs';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const selectedRouteName = state.routes[state.index]?.name;
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-surface"
      style={{ paddingBottom: insets.bottom }}>
      {TABS.map((tab) => (
        <TabButton
          key={tab.routeName}
          tab={tab}
          isSelected={tab.routeName === selectedRouteName}
          onPress={() => navigation.navigate(tab.routeName)}
        />
      ))}
    </View>
  );
}
