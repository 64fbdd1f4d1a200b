import type {ScreenMap} from '@app/navigation/routes';
import {NoOrganisationScreen} from './screens/NoOrganisationScreen';
import {SignInCodeScreen} from './screens/SignInCodeScreen';
import {SignInScreen} from './screens/SignInScreen';

export type AuthRoutes = {SignIn: undefined; SignInCode: {email: string}; NoOrganisation: undefined};

export const signedOutScreens: ScreenMap = {SignIn: SignInScreen, SignInCode: SignInCodeScreen};

export const noOrganisationScreens: ScreenMap = {NoOrganisation: NoOrganisationScreen};
