import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { ChecklistScreen } from '../screens/ChecklistScreen';
import { GearListScreen } from '../screens/GearListScreen';
import { RideScreen } from '../screens/RideScreen';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

function renderTabBar(props) {
  return <TabBar {...props} />;
}

export function MainTabs() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Ride" component={RideScreen} />
      <Tab.Screen name="Gear" component={GearListScreen} />
      <Tab.Screen name="Checklist" component={ChecklistScreen} />
    </Tab.Navigator>
  );
}
