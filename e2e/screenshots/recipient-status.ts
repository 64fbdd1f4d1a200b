import {DAY_MS} from '@postnook/domain/shared/time';
import {createPageUrl, type PageTarget} from '@postnook/functions/shared/pageLinks';
import {formatInTimeZone} from 'date-fns-tz';
import {fillIn, press, scrollToText, waitForText} from '../support/actions';
import type {Scenario, ScenarioTools} from '../support/scenario';

const ADDRESS = '12 Elm Street, Apt 3\nDayton, OH 45402';

async function captureScreens({createMailroom, openApp, capture}: ScenarioTools) {
  const {admin, organisation, addRecipient, addItem, addPhoto, addBatch} = await createMailroom();
  const today = formatInTimeZone(Date.now(), organisation.timeZone, 'EEEE d MMMM');
  const ana = await addRecipient({email: 'ana.ruiz@example.com', unit: '4B'});
  await addRecipient({name: 'Ana Ruiz-Torres', email: 'a.torres@example.edu', unit: '4B', externalId: 'S204417'});
  const walker = await addRecipient({name: 'Walker Streich', unit: '944', archived: true, forwardAddress: ADDRESS});
  const waitingItem = {status: 'awaiting_pickup', recipientId: ana.id} as const;
  await addItem({...waitingItem, carrier: 'UPS', location: 'B2', photoKey: await addPhoto()});
  await addItem({...waitingItem, carrier: 'FedEx', location: 'Fridge', perishable: true});
  const suggestions = [{recipientId: walker.id, score: 1}];
  const inBatch = {batchId: (await addBatch({staffId: admin.id, itemCount: 2})).id, inReview: true};
  await addItem({...inBatch, recipientNameRaw: 'WALKER STREICH', carrier: 'USPS', matchDoubt: 'archived', suggestions});
  const kwame = await addRecipient({name: 'Kwame Okafor', unit: '2C', awayUntil: Date.now() + 9 * DAY_MS});
  await addItem({...inBatch, status: 'awaiting_notification', recipientId: kwame.id, matchConfidence: 1});

  const page = await openApp(admin);
  await press(page, /^Resume batch/);
  await waitForText(page, 'Walker Streich has moved out');
  await capture(page, 'review-moved-out-and-away');
  await press(page, 'Back');
  await press(page, /^Settings/);
  await press(page, /^Recipients/);
  await press(page, /^Ana Ruiz,/);
  await press(page, 'More options');
  await press(page, /^Mark as away/);
  await press(page, today);
  await capture(page, 'away-sheet');
  await press(page, /^Hold until/);
  await press(page, /^Name a guest/);
  await fillIn(page, 'Guest’s full name', 'Rosa Vega');
  await press(page, 'Only until a date', 'switch');
  await press(page, today);
  await capture(page, 'guest-sheet');
  await press(page, /^Let them collect/);
  await scrollToText(page, /^Guest until/);
  await capture(page, 'recipient-away-with-guest');

  await press(page, 'More options');
  await press(page, /^Merge with another record/);
  await fillIn(page, 'Name, unit or business', 'Torres');
  await press(page, /^Ana Ruiz-Torres/);
  await waitForText(page, 'Merge these records?');
  await capture(page, 'merge-sheet');
  await press(page, 'Cancel');
  await press(page, /FedEx/);
  await waitForText(page, /^This is perishable/);
  await capture(page, 'package-away-perishable');
  await press(page, 'Back');
  await press(page, 'Archive recipient');
  await fillIn(page, 'Forwarding address (optional)', ADDRESS);
  await capture(page, 'archive-sheet');
  await press(page, 'Archive');
  await scrollToText(page, 'Restore recipient');
  await capture(page, 'recipient-moved-out');

  for (let screenCount = 0; screenCount < 3; screenCount++) await press(page, 'Back');
  await press(page, 'Packages', 'tab');
  await press(page, /WALKER STREICH/i);
  await waitForText(page, 'Walker Streich has moved out');
  await capture(page, 'package-moved-out');
  await press(page, 'Forward Walker Streich’s package');
  await waitForText(page, 'Forward this package?');
  await capture(page, 'package-moved-out-forward');
}

async function capturePages({backend, createMailroom, openDocument, captureDocument}: ScenarioTools) {
  const recipient = await (await createMailroom({brandColor: '#14634F'})).addRecipient();
  const endTime = Date.now() + 9 * DAY_MS;
  const page = await openDocument();

  async function captureLink(name: string, target: PageTarget) {
    await page.goto(await createPageUrl(backend.getServer().dependencies, recipient, target));
    await captureDocument(page, `pages-${name}`);
  }

  await captureLink('away', {page: 'away'});
  await captureLink('confirm-away', {page: 'confirm_away', awayUntil: endTime});
  await press(page, 'Hold my packages');
  await waitForText(page, /^We’re holding/);
  await captureDocument(page, 'pages-away-confirmed');
  await captureLink('away-current', {page: 'away'});
  await captureLink('confirm-return', {page: 'confirm_away', awayUntil: null});
  await captureLink('date-passed', {page: 'confirm_away', awayUntil: 1});
  await captureLink('guest', {page: 'guest'});
  await captureLink('confirm-guest', {page: 'confirm_guest', name: 'Rosa Vega', guestUntil: endTime});
  await press(page, 'Confirm guest');
  await waitForText(page, 'Rosa Vega can collect for you');
  await captureLink('pickup-person-guest', {page: 'pickup_person'});
}

const captureRecipientStatus: Scenario = async tools => {
  await capturePages(tools);
  await captureScreens(tools);
};

export default captureRecipientStatus;
