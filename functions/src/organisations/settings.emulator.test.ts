import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {expect, test} from 'vitest';
import {sendBrandingTest} from './sendBrandingTest';
import {updateBranding} from './updateBranding';
import {updateLogo} from './updateLogo';
import {updateMailroomSettings} from './updateMailroomSettings';

const BRANDING = {
  brandColor: '#0F766E',
  senderName: 'Harlow Front Desk',
  replyToEmail: 'parcels@harlow.example',
  templateText: 'Good news from {organisation}.',
};

const SETTINGS = {name: 'Harlow', staleDays: 3, timeZone: 'Europe/Kyiv', photoRetentionDays: 90};

test('saves the branding and no other field of the request', async () => {
  const {admin, call, listDocuments} = await createTestMailroom();

  await call(updateBranding, {...BRANDING, logoUrl: 'https://example.com/logo.png'}, admin);

  expect(await listDocuments('organisations')).toMatchObject([{...BRANDING, logoUrl: null}]);
});

test('refuses a template with an unknown placeholder', async () => {
  const {admin, call} = await createTestMailroom();

  await expect(call(updateBranding, {...BRANDING, templateText: 'Hi {nickname}'}, admin)).rejects.toMatchObject({
    code: 'invalid_request',
  });
});

test('saves the mailroom settings', async () => {
  const {admin, call, listDocuments} = await createTestMailroom();

  await call(updateMailroomSettings, SETTINGS, admin);

  expect(await listDocuments('organisations')).toMatchObject([SETTINGS]);
});

test('a delivered test e-mail clears the failure of the earlier one', async () => {
  const {admin, call, inbox, listDocuments} = await createTestMailroom();
  inbox.setReplyPolicy(() => 550);
  await call(sendBrandingTest, {emailId: 'first'}, admin);
  inbox.setReplyPolicy(() => 250);

  await call(sendBrandingTest, {emailId: 'second'}, admin);

  expect(await listDocuments('outbox')).toMatchObject([{needsAttention: false}, {needsAttention: false}]);
});

test.each([
  ['updateBranding', updateBranding, {senderName: 'Front Desk'}],
  ['updateBranding', updateBranding, {}],
  ['updateMailroomSettings', updateMailroomSettings, {staleDays: 3}],
  ['updateMailroomSettings', updateMailroomSettings, {}],
])('%s changes only the fields of its request (case %#)', async (_name, handler, fields) => {
  const {admin, organisation, call, listDocuments} = await createTestMailroom({shelves: ['A1']});

  await call(handler, fields, admin);

  expect(await listDocuments('organisations')).toEqual([{...organisation, ...fields}]);
});

test.each([
  {name: ' '},
  {staleDays: 0},
  {staleDays: 1.5},
  {timeZone: 'Mars/Olympus'},
  {timeZone: '+01:00'},
  {photoRetentionDays: 0},
])('refuses the setting %j', async fields => {
  const {admin, call} = await createTestMailroom();

  await expect(call(updateMailroomSettings, {...SETTINGS, ...fields}, admin)).rejects.toMatchObject({
    code: 'invalid_request',
  });
});

test('sends the test e-mail to the admin with the saved branding', async () => {
  const {admin, call, inbox} = await createTestMailroom(BRANDING);

  await call(sendBrandingTest, {emailId: 'first'}, admin);

  expect(inbox.emails).toMatchObject([
    {
      address: admin.email,
      from: {value: [{name: 'Harlow Front Desk'}]},
      replyTo: {value: [{address: 'parcels@harlow.example'}]},
      text: expect.stringContaining('Good news from Harlow Commons.'),
    },
  ]);
});

test('sends one test e-mail when the request is repeated', async () => {
  const {admin, call, inbox} = await createTestMailroom();
  await call(sendBrandingTest, {emailId: 'first'}, admin);

  await call(sendBrandingTest, {emailId: 'first'}, admin);

  expect(inbox.emails).toHaveLength(1);
});

test('reports a test e-mail that the mail server refuses', async () => {
  const {admin, call, inbox} = await createTestMailroom();
  inbox.setReplyPolicy(() => 550);

  expect(await call(sendBrandingTest, {emailId: 'first'}, admin)).toEqual({delivery: 'failed'});
});

test.each([
  ['updateBranding', updateBranding, BRANDING],
  ['updateLogo', updateLogo, {base64: null}],
  ['updateMailroomSettings', updateMailroomSettings, SETTINGS],
  ['sendBrandingTest', sendBrandingTest, {emailId: 'first'}],
])('%s refuses a staff member who is not an admin', async (_name, handler, request) => {
  const {call, staff} = await createTestMailroom();

  await expect(call(handler, request, staff)).rejects.toMatchObject({code: 'permission_denied'});
});
