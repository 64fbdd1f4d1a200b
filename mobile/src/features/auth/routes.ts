import type {ScreenMap} from '@app/navigation/routes';
import {ChangePasswordScreen} from './screens/ChangePasswordScreen';
import {NoOrganisationScreen} from './screens/NoOrganisationScreen';
import {SignInCodeScreen} from './screens/SignInCodeScreen';
import {SignInScreen} from './screens/SignInScreen';

export type AuthRoutes = {
  SignIn: undefined;
  SignInCode: {email: string; wasJustSent: boolean};
  NoOrganisation: undefined;
  ChangePassword: undefined;
};

export const signedOutScreens: ScreenMap = {SignIn: SignInScreen, SignInCode: SignInCodeScreen};

export const noOrganisationScreens: ScreenMap = {NoOrganisation: NoOrganisationScreen};

export const passwordScreens: ScreenMap = {ChangePassword: ChangePasswordScreen};
