import {useNavigation} from '@react-navigation/native';
import {useLocalAlerts} from '../hooks/useLocalAlerts';

/** Mounted once beside the signed-in stack. A tapped notification opens its item, or else the list of alerts. */
export function LocalAlertListener() {
  const navigation = useNavigation();
  useLocalAlerts(itemId => (itemId ? navigation.navigate('ItemDetail', {itemId}) : navigation.navigate('Alerts')));
  return null;
}
