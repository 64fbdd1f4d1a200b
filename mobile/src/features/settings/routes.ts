import type {ScreenMap} from '@app/navigation/routes';
import {BrandingScreen} from './screens/BrandingScreen';
import {MailroomEditScreen} from './screens/MailroomEditScreen';
import {MailroomSettingsScreen} from './screens/MailroomSettingsScreen';
import {SettingsScreen} from './screens/SettingsScreen';

export type SettingsRoutes = {
  Settings: undefined;
  Branding: undefined;
  MailroomSettings: undefined;
  MailroomEdit: {mailroomId: string};
};

export const settingsScreens: ScreenMap = {Settings: SettingsScreen};

export const settingsAdminScreens: ScreenMap = {
  Branding: BrandingScreen,
  MailroomSettings: MailroomSettingsScreen,
  MailroomEdit: MailroomEditScreen,
};
