import {fillIn, press, waitForText} from '../support/actions';
import type {Scenario} from '../support/scenario';

const captureStaff: Scenario = async ({createMailroom, openApp, capture}) => {
  const mailroom = await createMailroom();
  const buildEmail = (name: string) => `${name}@harlow-${mailroom.orgId.slice(0, 6)}.example`;
  await mailroom.addStaffUser({displayName: 'Sam Okafor', email: buildEmail('sam'), joinedAt: null});
  await mailroom.addStaffUser({
    displayName: 'Maria de los Ángeles Fernández-Villanueva',
    email: buildEmail('maria.fernandez-villanueva'),
    role: 'admin',
  });
  const page = await openApp(mailroom.admin);
  await press(page, /^Settings/);
  await press(page, /^Staff/);
  await waitForText(page, 'Sam Okafor');
  await capture(page, 'staff-list');

  await press(page, 'Deactivated', 'tab');
  await waitForText(page, 'Nobody is deactivated');
  await capture(page, 'staff-none-deactivated');
  await press(page, 'Current', 'tab');

  await press(page, /^Sam Okafor/);
  await waitForText(page, 'has not signed in yet');
  await capture(page, 'staff-invited-member');
  await press(page, 'Admin', 'radio');
  await waitForText(page, 'Make Sam Okafor an admin?');
  await capture(page, 'staff-change-role');
  await press(page, 'Cancel');
  await press(page, 'Withdraw invitation');
  await waitForText(page, 'They are not told');
  await capture(page, 'staff-withdraw');
  await press(page, 'Yes, withdraw it');
  await waitForText(page, 'Invitation withdrawn');
  await capture(page, 'staff-withdrawn');
  await press(page, 'Done');

  await press(page, /^Maria/);
  await press(page, 'Deactivate');
  await waitForText(page, 'They lose access');
  await capture(page, 'staff-deactivate');
  await press(page, 'Yes, deactivate');
  await waitForText(page, 'no longer has access');
  await capture(page, 'staff-deactivated-member');
  await press(page, 'Back');

  await press(page, 'Invite someone');
  await fillIn(page, 'Name', 'Maria Fernández');
  await fillIn(page, 'Work e-mail', buildEmail('maria.fernandez-villanueva'));
  await capture(page, 'staff-invite');
  await press(page, 'Send invitation');
  await waitForText(page, 'already has this address');
  await capture(page, 'staff-invite-refused');
};

export default captureStaff;
