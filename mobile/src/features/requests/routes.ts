import type {ActionRequest} from '@postnook/domain/requests/actionRequest';
import type {ScreenMap} from '@app/navigation/routes';
import {MailServicesScreen} from './screens/MailServicesScreen';
import {SnapAndSendScreen} from './screens/SnapAndSendScreen';

export type RequestsRoutes = {SnapAndSend: {request: ActionRequest}; MailServices: undefined};

export const requestsScreens: ScreenMap = {SnapAndSend: SnapAndSendScreen};

export const requestsAdminScreens: ScreenMap = {MailServices: MailServicesScreen};
