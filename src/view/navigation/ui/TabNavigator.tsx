import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { TipsHost } from '~/feature/tips';

import { TabBar } from './TabBar';
import { TABS } from '../model/tabs';

export function TabNavigator(): ReactNode {
  return (
    <TipsHost>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        {TABS.map(({ routeName }) => (
          <Tabs.Screen key={routeName} name={routeName} />
        ))}
      </Tabs>
    </TipsHost>
  );
}
