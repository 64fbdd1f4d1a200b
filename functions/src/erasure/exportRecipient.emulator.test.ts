import {createPersonMailroom} from '@postnook/dev/testing/personMailroom';
import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {expect, test} from 'vitest';
import {designateGuest} from '../guests/designateGuest';
import {updateItem} from '../intake/updateItem';
import {enqueueDesignationEmails} from '../pickups/pickupPersonEmails';
import {renderExportEntries, startRecipientExport} from './exportRecipient';

async function exportPerson({call, admin}, {id: recipientId}) {
  const {openingHtml, entries, closingHtml} = await call(startRecipientExport, {recipientId}, admin);
  let html = openingHtml;
  while (entries.length > 0) {
    const page = await call(renderExportEntries, {recipientId, entries}, admin);
    html += page.html;
    entries.splice(0, page.renderedCount);
  }
  return html + closingHtml;
}

test('has the details, history and images of the person, and not another’s item', async () => {
  const mailroom = await createPersonMailroom();

  const html = await exportPerson(mailroom, mailroom.zelda);

  const expectedTexts = [
    'What we hold about Zelda Quartz',
    'Xerxes Quartz',
    'Lives by the wisteria',
    'quartz@example.org',
    'Yolanda Vega',
    '1Z9QQ0000000001',
    'Smells of wisteria',
    '9 Wisteria Lane',
    '1 Wisteria Way',
    'QUARTZ, ZELDA',
    'Collected for someone else',
    'Request: Forward',
    'UPS, arrived 11 Jan 2027',
    'Matched to a recipient · Zelda Zinnia',
    'Handed over · Zelda Zinnia · by Jo Marsh',
    'Arrival · sent',
  ];
  expect(expectedTexts.filter(text => !html.includes(text))).toEqual([]);
  // The label of the item that became Leo's is his.
  expect(html.match(/<img src="data:image/g)).toHaveLength(mailroom.photoKeys.length - 1);
  expect(html).not.toContain('LEO PARK');
});

test('leaves out an unmatched item that could be a namesake’s, or that names their guest', async () => {
  const mailroom = await createTestMailroom();
  const {addRecipient, addItem, call, admin} = mailroom;
  const [ana, namesake] = [await addRecipient(), await addRecipient()];
  await call(designateGuest, {recipientId: ana.id, guestId: 'guest-rosa', name: 'Rosa Vega', endDate: null}, admin);
  const suggestions = [ana, namesake].map(({id}) => ({recipientId: id, score: 1}));
  await addItem({recipientNameRaw: 'ANA RUIZ', suggestions});
  await addItem({recipientNameRaw: 'ROSA VEGA'});

  expect(await call(startRecipientExport, {recipientId: ana.id}, admin)).toMatchObject({entries: []});
});

test('does not name the earlier sender of an outbound item', async () => {
  const mailroom = await createTestMailroom();
  const [ana, leo] = [await mailroom.addRecipient(), await mailroom.addRecipient({name: 'Leo Park'})];
  const {id: itemId} = await mailroom.addItem({direction: 'outbound'});
  await mailroom.call(updateItem, {itemId, recipientId: leo.id});
  mailroom.clock.advance(1000);
  await mailroom.call(updateItem, {itemId, recipientId: ana.id});

  expect(await exportPerson(mailroom, ana)).not.toContain('Leo Park');
});

test('lists the e-mail to the person, and not the one to their pickup person', async () => {
  const mailroom = await createTestMailroom();
  const {dependencies, addRecipient} = mailroom;
  const [ana, leo] = [await addRecipient(), await addRecipient({name: 'Leo Park'})];
  await dependencies.database.firestore.runTransaction(async transaction =>
    enqueueDesignationEmails(dependencies, transaction, ana, leo.id),
  );

  expect((await exportPerson(mailroom, ana)).match(/Pickup person changed/g)).toHaveLength(1);
});

test('escapes the text that people typed', async () => {
  const mailroom = await createTestMailroom();
  const ana = await mailroom.addRecipient({deskNote: '<slot></slot><script>'});
  await mailroom.addItem({recipientId: ana.id, status: 'held', notes: '<script>'});

  const html = await exportPerson(mailroom, ana);

  expect(html.match(/&lt;script&gt;/g)).toHaveLength(2);
  expect(html).not.toContain('<script>');
});

test('renders nothing for an entry that is not the person’s', async () => {
  const {addRecipient, addItem, call, admin} = await createTestMailroom();
  const [ana, leo] = [await addRecipient(), await addRecipient({name: 'Leo Park'})];
  const entries = [{kind: 'item', id: (await addItem({recipientId: leo.id, status: 'held'})).id}];

  expect(await call(renderExportEntries, {recipientId: ana.id, entries}, admin)).toEqual({html: '', renderedCount: 1});
});
