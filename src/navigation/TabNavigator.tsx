import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { QueryScopeContext, selectTab } from '@/hooks/queries/queryScopes';
import { CycleScreen } from '@/screens/cycle/CycleScreen';
import { DataScreen } from '@/screens/data/DataScreen';
import { MeScreen } from '@/screens/me/MeScreen';
import { MedsScreen } from '@/screens/meds/MedsScreen';
import { TodayScreen } from '@/screens/today/TodayScreen';

import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

const SCREEN_OPTIONS = { headerShown: false };

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

function renderQueryScope({ route, children }: { route: { name: string }; children: ReactNode }) {
  return <QueryScopeContext value={route.name}>{children}</QueryScopeContext>;
}

export function TabNavigator() {
  const queryClient = useQueryClient();
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenOptions={SCREEN_OPTIONS}
      screenLayout={renderQueryScope}
      screenListeners={({ route }) => ({ focus: () => selectTab(queryClient, route.name) })}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Cycle" component={CycleScreen} />
      <Tab.Screen name="Meds" component={MedsScreen} />
      <Tab.Screen name="Data" component={DataScreen} />
      <Tab.Screen name="Me" component={MeScreen} />
    </Tab.Navigator>
  );
}
