import {SAMPLE_ORGANISATION_FIELDS, seedMailroom} from '@postnook/dev/seed/seedMailroom';
import type {Route} from 'playwright-core';
import {press, waitForText} from '../support/actions';
import type {Scenario} from '../support/scenario';

const COUNTS_URL_PATTERN = '**/getHomeCounts';

const captureHome: Scenario = async ({createMailroom, openApp, capture, backend}) => {
  const {organisation, admin, staff} = await createMailroom(SAMPLE_ORGANISATION_FIELDS);
  const emptyPage = await openApp(admin);
  await waitForText(emptyPage, 'Get your mailroom ready');
  await capture(emptyPage, 'home-checklist');
  await emptyPage.close();

  await seedMailroom(backend.getServer().dependencies, organisation, [staff], {recipientCount: 40, dayCount: 8});
  const page = await openApp(staff);
  // The counts are requested only after sign-in and two listeners, so the route is in time.
  const heldRoute = await new Promise<Route>(resolve => void page.route(COUNTS_URL_PATTERN, resolve, {times: 1}));
  await capture(page, 'home-loading');

  await page.route(COUNTS_URL_PATTERN, route => route.abort());
  await heldRoute.abort();
  await waitForText(page, 'This could not be loaded');
  await capture(page, 'home-error');

  await page.unroute(COUNTS_URL_PATTERN);
  await press(page, 'Retry');
  await waitForText(page, '2 unmatched');
  await capture(page, 'home');

  await capture(page, 'home-today', 'Received');
  await capture(page, 'home-attention', 'Needs attention');

  await page.context().setOffline(true);
  await waitForText(page, /^Offline/);
  await capture(page, 'home-offline', organisation.name);
  await capture(page, 'home-offline-scrolled', 'Needs attention');
};

export default captureHome;
