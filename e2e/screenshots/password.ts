import {getSignInCode} from '@postnook/dev/testing/accounts';
import {fillIn, press, waitForText} from '../support/actions';
import type {Scenario} from '../support/scenario';

const capturePassword: Scenario = async ({createMailroom, openApp, capture}) => {
  const mailroom = await createMailroom();
  const member = await mailroom.addStaffUser({
    displayName: 'Sam Okafor',
    email: `sam.${mailroom.orgId.slice(0, 6)}@harlow.example`,
  });
  const page = await openApp(member);
  await press(page, 'Settings', 'tab');
  await waitForText(page, 'Privacy policy');
  await capture(page, 'password-settings-row');

  await press(page, /^Password/);
  await fillIn(page, 'Current password', 'not-the-password');
  await press(page, 'Continue');
  await waitForText(page, 'That is not your current password');
  await capture(page, 'password-current');

  await press(page, /Use a code$/);
  await waitForText(page, 'Check your e-mail');
  await capture(page, 'password-code');

  await fillIn(page, '6-digit code', getSignInCode(await mailroom.getEmails(), member.email));
  await fillIn(page, 'New password', 'three blue parcels');
  await page.route('**/revokeEarlierSessions', route => route.abort());
  await press(page, 'Save password');
  await waitForText(page, 'Saving did not finish');
  await capture(page, 'password-unconfirmed');
};

export default capturePassword;
