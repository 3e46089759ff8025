import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from 'expo-router/js-tabs';
import { use, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';

import { ColorSchemeScope } from '~/shared/theme';

import { TabButton } from './TabButton';
import { TABS } from '../model/tabs';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const setTabBarHeight = use(BottomTabBarHeightCallbackContext);
  const systemScheme = useColorScheme();
  const { name: selectedRouteName, params = {} } = state.routes[state.index] ?? {};
  const isBelowCamera = selectedRouteName === 'scan' && 'mode' in params && params.mode === 'live';
  return (
    <ColorSchemeScope scheme={isBelowCamera || systemScheme === 'dark' ? 'dark' : 'light'}>
      <View
        role="tablist"
        className="flex-row border-t border-border bg-surface"
        style={{ paddingBottom: insets.bottom }}
        onLayout={({ nativeEvent }) => setTabBarHeight?.(nativeEvent.layout.height)}>
        {TABS.map((tab) => (
          <TabButton
            key={tab.routeName}
            tab={tab}
            isSelected={tab.routeName === selectedRouteName}
            onPress={() => navigation.navigate(tab.routeName)}
          />
        ))}
      </View>
    </ColorSchemeScope>
  );
}
