import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';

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

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={SCREEN_OPTIONS}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Cycle" component={CycleScreen} />
      <Tab.Screen name="Meds" component={MedsScreen} />
      <Tab.Screen name="Data" component={DataScreen} />
      <Tab.Screen name="Me" component={MeScreen} />
    </Tab.Navigator>
  );
}
