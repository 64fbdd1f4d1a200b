import type {ActionRequest} from '@postnook/domain/requests/actionRequest';
import type {ScreenMap} from '@app/navigation/routes';
import {SnapAndSendScreen} from './screens/SnapAndSendScreen';

export type RequestsRoutes = {SnapAndSend: {request: ActionRequest}};

export const requestsScreens: ScreenMap = {SnapAndSend: SnapAndSendScreen};
