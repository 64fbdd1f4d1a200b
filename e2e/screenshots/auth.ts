import {getSignInCode} from '@postnook/dev/testing/accounts';
import {fillIn, press, waitForText} from '../support/actions';
import type {Scenario} from '../support/scenario';

const AUTH_REQUEST_PATTERN = /accounts:signInWithPassword/;

const captureAuth: Scenario = async ({createMailroom, openApp, capture}) => {
  const mailroom = await createMailroom();
  const {email} = await mailroom.addStaffUser({email: `jo.${mailroom.orgId.slice(0, 6)}@harlow.example`});
  const page = await openApp(null, {biometrics: {kind: 'face', results: ['success']}});
  await waitForText(page, 'Sign in to your mailroom');
  await capture(page, 'auth-sign-in');

  await fillIn(page, 'Work e-mail', email);
  await fillIn(page, 'Password', 'not-the-password');
  await press(page, 'Sign in');
  await waitForText(page, 'Wrong e-mail or password');
  await capture(page, 'auth-wrong-password');

  await page.route(AUTH_REQUEST_PATTERN, () => undefined);
  await press(page, 'Sign in');
  await capture(page, 'auth-signing-in');
  await waitForText(page, 'Could not sign in');
  await capture(page, 'auth-timeout');

  await press(page, 'E-mail me a code', 'tab');
  await capture(page, 'auth-request-code');
  await press(page, 'I already have a code');
  await waitForText(page, 'Enter your code');
  await capture(page, 'auth-earlier-code');
  await press(page, 'Back');
  await press(page, 'Send code');
  await waitForText(page, 'Check your e-mail');
  const code = getSignInCode(await mailroom.getEmails(), email);
  await fillIn(page, '6-digit code', code === '000000' ? '000001' : '000000');
  await waitForText(page, 'That code is wrong');
  await capture(page, 'auth-wrong-code');
  await fillIn(page, '6-digit code', code.slice(0, 4));
  await capture(page, 'auth-code');

  await fillIn(page, '6-digit code', code);
  await waitForText(page, 'Choose a password');
  await capture(page, 'auth-set-password');
  await press(page, 'Not now');
  await waitForText(page, 'Unlock with your face?');
  await capture(page, 'biometrics-offer');
  await press(page, 'Turn on');
  await waitForText(page, 'Biometric unlock is on');

  await page.addInitScript("window.previewSettings.biometrics.results = ['failure']");
  await page.reload();
  await waitForText(page, '2 tries left');
  await capture(page, 'biometrics-lock');
  await page.context().setOffline(true);
  await press(page, 'Sign in another way');
  await waitForText(page, 'Sign out while offline?');
  await capture(page, 'biometrics-lock-offline');

  const pageWithoutOrganisation = await openApp(await mailroom.addAccount());
  await waitForText(pageWithoutOrganisation, 'Contact support to set up your account');
  await capture(pageWithoutOrganisation, 'auth-no-organisation');

  const staffPage = await openApp(mailroom.staff);
  await press(staffPage, 'Settings', 'tab');
  await mailroom.setDocument(`staffUsers/${mailroom.staff.id}`, {active: false});
  await waitForText(staffPage, 'Your account was deactivated');
  await capture(staffPage, 'auth-signed-out');

  await mailroom.callAs(mailroom.admin.id, 'updateStaff', {staffId: mailroom.staff.id, active: false});
  const deactivatedPage = await openApp(mailroom.staff);
  await waitForText(deactivatedPage, 'Your account is deactivated');
  await capture(deactivatedPage, 'auth-deactivated');
};

export default captureAuth;
