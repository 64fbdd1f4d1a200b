import {sendEmail} from '@postnook/dev/testing/emails';
import {getLinkUrls, openPage} from '@postnook/dev/testing/pageClient';
import {createPagesMailroom} from '@postnook/dev/testing/pagesMailroom';
import {expect, test} from 'vitest';
import {notifyAll} from '../notifications/notifyAll';

function addItems({addItem, recipient}, count, status) {
  return Promise.all(Array.from({length: count}, () => addItem({status, recipientId: recipient.id})));
}

test('an arrival says what is new and what waits in all', async () => {
  const mailroom = await createPagesMailroom({status: 'awaiting_notification'});
  await addItems(mailroom, 2, 'awaiting_pickup');

  await mailroom.call(notifyAll, {scope: 'ready'});

  const [{subject, text}] = mailroom.inbox.emails;
  expect(subject).toBe('1 new package from UPS, 3 waiting in all');
  expect(text).toContain('Hi Ana, you have 3 packages ready to collect');
});

test('an arrival for a business names it in the subject and on the item', async () => {
  const mailroom = await createPagesMailroom({status: 'awaiting_notification', businessNameRaw: 'LUMEN LABS INC'});
  await mailroom.setDocument(`recipients/${mailroom.recipient.id}`, {businessName: 'Lumen Labs'});

  await mailroom.call(notifyAll, {scope: 'ready'});

  expect(mailroom.inbox.emails).toMatchObject([
    {subject: 'You have 1 package waiting from UPS for Lumen Labs', text: expect.stringContaining('For Lumen Labs')},
  ]);
});

test('a letter is called a letter', async () => {
  const mailroom = await createPagesMailroom({status: 'awaiting_notification', isLetter: true});

  await mailroom.call(notifyAll, {scope: 'ready'});

  const [{subject, text}] = mailroom.inbox.emails;
  expect(subject).toBe('You have 1 letter waiting from UPS');
  expect(text).toContain('Hi Ana, you have 1 letter ready to collect');
});

test("shows a damaged package's note as text, and attaches its photo", async () => {
  const mailroom = await createPagesMailroom({status: 'awaiting_notification'});
  const {id} = mailroom.item;
  const damage = {isDamaged: true, damageNote: 'Wet <b>', damagePhotoKeys: [await mailroom.addPhoto()]};
  await mailroom.setDocument(`items/${id}`, damage);

  await mailroom.call(notifyAll, {scope: 'ready'});

  const [{html, attachments}] = mailroom.inbox.emails;
  expect(html).toContain('Wet &lt;b&gt;');
  expect(attachments.map(({filename}) => filename)).toContain(`damage-${id}-1.jpeg`);
});

test('counts past 200 waiting items', async () => {
  const mailroom = await createPagesMailroom();
  await addItems(mailroom, 201, 'awaiting_pickup');

  await sendEmail(mailroom, {kind: 'new_code', recipientId: mailroom.recipient.id});

  expect(mailroom.inbox.emails[0].text).toContain('You have 202 packages waiting');
});

test('greets by the preferred name', async () => {
  const mailroom = await createPagesMailroom();
  const recipientId = mailroom.recipient.id;
  await mailroom.setDocument(`recipients/${recipientId}`, {name: 'DR. SAMANTHA LEE', preferredName: 'Sam'});

  await sendEmail(mailroom, {kind: 'new_code', recipientId});

  expect(mailroom.inbox.emails[0].text).toContain('Hi Sam, ');
});

test("every link of an archived recipient's reminder opens", async () => {
  const mailroom = await createPagesMailroom();
  const recipientId = mailroom.recipient.id;
  await mailroom.setDocument(`recipients/${recipientId}`, {archived: true});
  await sendEmail(mailroom, {kind: 'reminder', recipientId, itemIds: [mailroom.item.id]});

  const pages = await Promise.all(getLinkUrls(mailroom.inbox.emails[0].html).map(url => openPage(url)));

  expect(pages.map(page => page.status)).toEqual([200, 200, 200, 200, 200, 200]);
});
