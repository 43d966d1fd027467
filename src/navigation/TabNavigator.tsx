import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { AccountScreen } from '@screens/AccountScreen';
import { DishListScreen } from '@screens/DishListScreen';
import { PlazaScreen } from '@screens/PlazaScreen';
import { RemakeListScreen } from '@screens/RemakeListScreen';

import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator tabBar={props => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name='Dishes' component={DishListScreen} />
      <Tabs.Screen name='Remakes' component={RemakeListScreen} />
      <Tabs.Screen name='Plaza' component={PlazaScreen} />
      <Tabs.Screen name='Account' component={AccountScreen} />
    </Tabs.Navigator>
  );
}
