import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { useColors } from '@/ui/theme';

import { TabBar, TABS } from './tab-bar';

export function TabsLayout(): ReactNode {
  const colors = useColors();
  return (
    <Tabs
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
    >
      {Object.keys(TABS).map((routeName) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
