import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {AnalyticsScreen} from '@app/features/analytics/screens/AnalyticsScreen';
import {HomeScreen} from '@app/features/home/screens/HomeScreen';
import {ChooseMailroomScreen} from '@app/features/mailrooms/screens/ChooseMailroomScreen';
import {PackagesScreen} from '@app/features/packages/screens/PackagesScreen';
import {RequestsScreen} from '@app/features/requests/screens/RequestsScreen';
import {SettingsScreen} from '@app/features/settings/screens/SettingsScreen';
import {useMembership} from '@app/hooks/contexts';
import {useMailroomChoice} from '@app/hooks/useCurrentMailroom';
import type {TabRoutes} from './routes';
import {TabBar} from './tab-bar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator() {
  const {isAdmin} = useMembership();
  const {isChoiceNeeded} = useMailroomChoice();
  // The question replaces only the tabs, so that it interrupts no scan, form or pickup above them.
  if (isChoiceNeeded) return <ChooseMailroomScreen />;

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
