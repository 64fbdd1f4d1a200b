import {createPersonMailroom} from '@postnook/dev/testing/personMailroom';
import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {expect, test} from 'vitest';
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
    'Pick up · Zelda Zinnia · by Jo Marsh',
    'Arrival · sent',
  ];
  expect(expectedTexts.filter(text => !html.includes(text))).toEqual([]);
  // The label of the item that became Leo's is his.
  expect(html.match(/<img src="data:image/g)).toHaveLength(mailroom.photoKeys.length - 1);
  expect(html).not.toContain('LEO PARK');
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
