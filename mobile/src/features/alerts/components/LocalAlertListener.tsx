import {useLocalAlerts} from '../hooks/useLocalAlerts';
import {useOpenAlert} from '../hooks/useOpenAlert';

/** Mounted once beside the signed-in stack. A tapped notification opens what its alert is about. */
export function LocalAlertListener() {
  useLocalAlerts(useOpenAlert());
  return null;
}
