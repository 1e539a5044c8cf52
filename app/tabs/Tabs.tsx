import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { AnalysisScreen } from './AnalysisScreen';
import { CalendarScreen } from './CalendarScreen';
import { HistoryScreen } from './HistoryScreen';
import { HomeScreen } from './HomeScreen';
import { TabBar, type TabName } from './TabBar';

const Tab = createBottomTabNavigator<Record<TabName, undefined>>();

const SCREEN_OPTIONS: BottomTabNavigationOptions = {
  headerShown: false,
  sceneStyle: { backgroundColor: 'transparent' },
};

export const Tabs = (): ReactElement => (
  <Tab.Navigator screenOptions={SCREEN_OPTIONS} tabBar={(props) => <TabBar {...props} />}>
    <Tab.Screen name="home" component={HomeScreen} />
    <Tab.Screen name="history" component={HistoryScreen} />
    <Tab.Screen name="calendar" component={CalendarScreen} />
    <Tab.Screen name="analysis" component={AnalysisScreen} />
  </Tab.Navigator>
);
