import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {AnalyticsScreen} from '@app/features/analytics/screens/AnalyticsScreen';
import {HomeScreen} from '@app/features/home/screens/HomeScreen';
import {PackagesScreen} from '@app/features/packages/screens/PackagesScreen';
import {RequestsScreen} from '@app/features/requests/screens/RequestsScreen';
import {SettingsScreen} from '@app/features/settings/screens/SettingsScreen';
import {useMembership} from '@app/hooks/contexts';
import type {TabRoutes} from './routes';
import {TabBar} from './tab-bar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator() {
  const {isAdmin} = useMembership();
  return (
    <Tab.Navigator screenOptions={{headerShown: false}} tabBar={props => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Packages" component={PackagesScreen} />
      <Tab.Screen name="Requests" component={RequestsScreen} />
      {isAdmin ? (
        <Tab.Screen name="Analytics" component={AnalyticsScreen} />
      ) : (
        <Tab.Screen name="SettingsTab" component={SettingsScreen} />
      )}
    </Tab.Navigator>
  );
}
