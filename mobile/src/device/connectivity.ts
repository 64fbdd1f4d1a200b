import NetInfo from '@react-native-community/netinfo';
import type {Connectivity} from '@app/services/services';

export function createConnectivity(): Connectivity {
  // NetInfo's reachability test polls a third party's server. The app's own timeouts detect a dead connection.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {subscribe: onChange => NetInfo.addEventListener(({isConnected}) => onChange(isConnected !== false))};
}
