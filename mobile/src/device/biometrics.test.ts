import * as LocalAuthentication from 'expo-local-authentication';
import {biometrics} from './biometrics';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  isEnrolledAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
  authenticateAsync: jest.fn(),
}));

const {FINGERPRINT, FACIAL_RECOGNITION} = LocalAuthentication.AuthenticationType;

test.each([
  {isEnrolled: false, types: [FINGERPRINT], expectedKind: null},
  {isEnrolled: true, types: [FACIAL_RECOGNITION], expectedKind: 'face'},
  {isEnrolled: true, types: [FINGERPRINT, FACIAL_RECOGNITION], expectedKind: 'fingerprint'},
])('the kind is $expectedKind for sensors $types, enrolled: $isEnrolled', async ({isEnrolled, types, expectedKind}) => {
  LocalAuthentication.isEnrolledAsync.mockResolvedValue(isEnrolled);
  LocalAuthentication.supportedAuthenticationTypesAsync.mockResolvedValue(types);

  expect(await biometrics.getKind()).toBe(expectedKind);
});

test.each([
  ['user_cancel', 'cancelled'],
  ['lockout', 'lockout'],
  ['not_enrolled', 'unavailable'],
  ['authentication_failed', 'failure'],
])('the error %s is reported as %s', async (error, expectedResult) => {
  LocalAuthentication.authenticateAsync.mockResolvedValue({success: false, error});

  expect(await biometrics.authenticate('Unlock', 'Cancel')).toBe(expectedResult);
});
