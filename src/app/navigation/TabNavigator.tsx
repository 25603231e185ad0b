import {
  createBottomTabNavigator,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import Bell from 'lucide-react-native/icons/bell';
import FolderHeart from 'lucide-react-native/icons/folder-heart';
import House from 'lucide-react-native/icons/house';
import Pill from 'lucide-react-native/icons/pill';
import type {ReactNode} from 'react';
import {HomeScreen} from '../../screens/home/HomeScreen';
import {MedicinesScreen} from '../../screens/medicines/MedicinesScreen';
import {RecordsScreen} from '../../screens/records/RecordsScreen';
import {RemindersScreen} from '../../screens/reminders/RemindersScreen';
import {i18n} from '../../shared/i18n';
import type {TabRoutes} from '../../shared/navigation/routes';
import {Icon, type IconComponent} from '../../shared/ui';
import {TabBar} from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

const createTabOptions = (
  routeName: keyof TabRoutes,
  icon: IconComponent,
): BottomTabNavigationOptions => ({
  title: i18n.t(`tabs.${routeName}`),
  tabBarIcon: ({focused}) => (
    <Icon icon={icon} color={focused ? 'accentText' : 'textSecondary'} />
  ),
});

const renderTabBar = (props: BottomTabBarProps): ReactNode => (
  <TabBar {...props} />
);

export const TabNavigator = (): ReactNode => (
  <Tabs.Navigator
    tabBar={renderTabBar}
    screenOptions={{headerShown: false, freezeOnBlur: true}}
  >
    <Tabs.Screen
      name="Home"
      component={HomeScreen}
      options={createTabOptions('Home', House)}
    />
    <Tabs.Screen
      name="Reminders"
      component={RemindersScreen}
      options={createTabOptions('Reminders', Bell)}
    />
    <Tabs.Screen
      name="Medicines"
      component={MedicinesScreen}
      options={createTabOptions('Medicines', Pill)}
    />
    <Tabs.Screen
      name="Records"
      component={RecordsScreen}
      options={createTabOptions('Records', FolderHeart)}
    />
  </Tabs.Navigator>
);
