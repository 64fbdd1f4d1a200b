import {randomUUID} from 'node:crypto';
import {getLinkUrls, openPage} from '@postnook/dev/testing/pageClient';
import {createPagesMailroom} from '@postnook/dev/testing/pagesMailroom';
import {describe, expect, test} from 'vitest';
import {changeItems} from '../itemActions/changeItems';
import {notifyAll} from '../notifications/notifyAll';
import {releaseEndedHolds} from '../notifications/releaseEndedHolds';
import {setAway} from './setAway';

/** The last moment of 18 January 2027 in New York. */
const AWAY_UNTIL = Date.parse('2027-01-19T04:59:59.999Z');

async function createAwayMailroom(itemFields = {}) {
  const mailroom = await createPagesMailroom(itemFields);
  const {recipient, item, call, getItem} = mailroom;
  return {
    ...mailroom,
    setEndDate: endDate => call(setAway, {recipientId: recipient.id, endDate}),
    notifyReady: () => call(notifyAll, {scope: 'ready'}),
    readItem: () => getItem(item.id),
  };
}

describe('setAway', () => {
  test('holds the waiting items until the end of that day, and tells the recipient', async () => {
    const {setEndDate, readItem, inbox} = await createAwayMailroom();

    expect(await setEndDate('2027-01-18')).toEqual({heldCount: 1, perishableCount: 0});

    expect(await readItem()).toMatchObject({status: 'held', holdUntil: AWAY_UNTIL});
    expect(inbox.emails).toMatchObject([{subject: 'We’re holding your packages until Mon 18 Jan 2027'}]);
  });

  test('reports a perishable item instead of holding it', async () => {
    const {setEndDate, readItem, inbox} = await createAwayMailroom({perishable: true});

    expect(await setEndDate('2027-01-18')).toEqual({heldCount: 0, perishableCount: 1});

    expect((await readItem()).status).toBe('awaiting_pickup');
    expect(inbox.emails[0].html).toContain('1 perishable package that we can’t hold');
  });

  test('a repeat sends no second e-mail', async () => {
    const {setEndDate, inbox} = await createAwayMailroom();
    await setEndDate('2027-01-18');

    await setEndDate('2027-01-18');

    expect(inbox.emails).toHaveLength(1);
  });

  test('an early return releases the items and sends a code', async () => {
    const {setEndDate, readItem, inbox} = await createAwayMailroom();
    await setEndDate('2027-01-18');

    await setEndDate(null);

    expect((await readItem()).status).toBe('awaiting_pickup');
    expect(inbox.emails.at(-1).subject).toBe('The hold on your package has ended');
  });

  test('the items are released after the last day', async () => {
    const {setEndDate, readItem, clock, dependencies, organisation} = await createAwayMailroom();
    await setEndDate('2027-01-18');
    clock.setTime(AWAY_UNTIL + 1);

    await releaseEndedHolds(dependencies, organisation);

    expect((await readItem()).status).toBe('awaiting_pickup');
  });

  test.each(['2027-01-10', '2028-01-12'])('rejects the end date %s', async endDate => {
    const {setEndDate} = await createAwayMailroom();

    await expect(setEndDate(endDate)).rejects.toMatchObject({code: 'invalid_request'});
  });
});

describe('a new item', () => {
  const NEW_ITEM = {status: 'awaiting_notification'};

  test('is held once its e-mail is sent, and the e-mail says so', async () => {
    const {setEndDate, notifyReady, readItem, inbox} = await createAwayMailroom(NEW_ITEM);
    await setEndDate('2027-01-18');

    await notifyReady();

    expect(await readItem()).toMatchObject({status: 'held', holdUntil: AWAY_UNTIL});
    expect(inbox.emails.at(-1).html).toContain('You’re away until Mon 18 Jan 2027');
  });

  test('is held when the recipient is told in person', async () => {
    const {setEndDate, call, item, readItem} = await createAwayMailroom(NEW_ITEM);
    await setEndDate('2027-01-18');

    await call(changeItems, {changeId: randomUUID(), itemIds: [item.id], change: {action: 'tell_in_person'}});

    expect((await readItem()).status).toBe('held');
  });

  test('is not held when it is perishable, and the e-mail says so', async () => {
    const {setEndDate, notifyReady, readItem, inbox} = await createAwayMailroom({...NEW_ITEM, perishable: true});
    await setEndDate('2027-01-18');

    await notifyReady();

    expect((await readItem()).status).toBe('awaiting_pickup');
    expect(inbox.emails.at(-1).html).toContain('we can’t hold anything perishable');
  });

  test('is not held after the last day', async () => {
    const {setEndDate, notifyReady, readItem, clock} = await createAwayMailroom(NEW_ITEM);
    await setEndDate('2027-01-18');
    clock.setTime(AWAY_UNTIL + 1);

    await notifyReady();

    expect((await readItem()).status).toBe('awaiting_pickup');
  });
});

describe('the link in an arrival e-mail', () => {
  async function openAwayPage() {
    const mailroom = await createAwayMailroom({status: 'awaiting_notification'});
    await mailroom.notifyReady();
    const [url] = getLinkUrls(mailroom.inbox.emails[0].html, 'Hold my packages');
    const openConfirmation = () => openPage(getLinkUrls(mailroom.inbox.emails.at(-1).html, 'Review and confirm')[0]);
    return {...mailroom, url, page: await openPage(url), openConfirmation};
  }

  test('changes nothing before the mailed confirmation is submitted', async () => {
    const {page, openConfirmation, readItem} = await openAwayPage();

    await page.submitForm('Continue', {endDate: '2027-01-18'});
    await openConfirmation();

    expect((await readItem()).status).toBe('awaiting_pickup');
  });

  test('holds the items once confirmed, also after a double press', async () => {
    const {page, openConfirmation, readItem} = await openAwayPage();
    await page.submitForm('Continue', {endDate: '2027-01-18'});
    const confirmation = await openConfirmation();

    await confirmation.submitForm('Hold my packages');
    const result = await confirmation.submitForm('Hold my packages');

    expect(result.heading).toBe('We’re holding your packages until Mon 18 Jan 2027');
    expect(await readItem()).toMatchObject({status: 'held', holdUntil: AWAY_UNTIL});
  });

  test('a used confirmation does not undo a later change', async () => {
    const {page, openConfirmation, setEndDate} = await openAwayPage();
    await page.submitForm('Continue', {endDate: '2027-01-18'});
    const confirmation = await openConfirmation();
    await confirmation.submitForm('Hold my packages');
    await setEndDate(null);

    expect((await confirmation.submitForm('Hold my packages')).heading).toBe('This link has been used');
  });

  test('ends an absence through a confirmation', async () => {
    const {url, openConfirmation, setEndDate, readItem} = await openAwayPage();
    await setEndDate('2027-01-18');

    await (await openPage(url)).submitForm('I’m back');
    await (await openConfirmation()).submitForm('Yes, I’m back');

    expect((await readItem()).status).toBe('awaiting_pickup');
  });

  test.each([
    ['', 'Choose your last day away'],
    ['2027-01-10', 'Choose today or a later date'],
    ['2027-02-30', 'Enter a real date'],
  ])('shows the error of the date "%s"', async (endDate, expectedError) => {
    const {page} = await openAwayPage();

    expect((await page.submitForm('Continue', {endDate})).text).toContain(expectedError);
  });
});
