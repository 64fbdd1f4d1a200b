import Toast from 'react-native-toast-message';
import {FakeLocalAlerts} from './FakeLocalAlerts';

/** Shows each alert as a toast, where notifee's native module is missing. */
export function createToastAlerts(): FakeLocalAlerts {
  return new FakeLocalAlerts(({title, body}) => Toast.show({type: 'info', text1: title, text2: body}));
}
