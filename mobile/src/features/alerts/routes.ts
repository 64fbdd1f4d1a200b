import type {ScreenMap} from '@app/navigation/routes';
import {AlertsScreen} from './screens/AlertsScreen';

export type AlertsRoutes = {Alerts: undefined};

export const alertsScreens: ScreenMap = {Alerts: AlertsScreen};
