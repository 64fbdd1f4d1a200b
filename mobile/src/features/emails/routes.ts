import type {ScreenMap} from '@app/navigation/routes';
import {FailedEmailsScreen} from './screens/FailedEmailsScreen';

export type EmailsRoutes = {FailedEmails: undefined};

export const emailsScreens: ScreenMap = {FailedEmails: FailedEmailsScreen};
