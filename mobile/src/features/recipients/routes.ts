import type {ScreenMap} from '@app/navigation/routes';
import {RecipientDetailScreen} from './screens/RecipientDetailScreen';
import {RecipientFormScreen} from './screens/RecipientFormScreen';
import {RecipientsScreen} from './screens/RecipientsScreen';
import {RosterImportScreen} from './screens/RosterImportScreen';

export type RecipientsRoutes = {
  Recipients: undefined;
  RecipientDetail: {recipientId: string};
  /** Without `recipientId` it adds a recipient, starting from `name` and `unit`, for the picker `pickerId`. */
  RecipientForm: {recipientId?: string; name?: string; unit?: string; pickerId?: string};
  RosterImport: undefined;
};

export const recipientsScreens: ScreenMap = {
  Recipients: RecipientsScreen,
  RecipientDetail: RecipientDetailScreen,
  RecipientForm: RecipientFormScreen,
  RosterImport: RosterImportScreen,
};
