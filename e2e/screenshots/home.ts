import {SAMPLE_ORGANISATION_FIELDS, seedMailroom} from '@postnook/dev/seed/seedMailroom';
import {waitForText} from '../support/actions';
import type {Scenario} from '../support/scenario';

const captureHome: Scenario = async ({createMailroom, openApp, capture, backend}) => {
  const {organisation, admin, staff} = await createMailroom(SAMPLE_ORGANISATION_FIELDS);
  const emptyPage = await openApp(admin);
  await waitForText(emptyPage, 'Get your mailroom ready');
  await capture(emptyPage, 'home-checklist');
  await emptyPage.close();

  await seedMailroom(backend.getServer().dependencies, organisation, [staff], {recipientCount: 40, dayCount: 8});
  const page = await openApp(staff);
  await waitForText(page, '2 unmatched');
  await capture(page, 'home');

  await page.getByText('Today').hover();
  await page.mouse.wheel(0, 600);
  await capture(page, 'home-attention');

  await page.getByText(organisation.name).scrollIntoViewIfNeeded();
  await page.context().setOffline(true);
  await waitForText(page, /^Offline/);
  await capture(page, 'home-offline');
};

export default captureHome;
