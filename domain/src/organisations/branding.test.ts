import {expect, test} from 'vitest';
import {brandingSchema} from './branding';
import {buildOrganisation} from './organisation';

const organisation = buildOrganisation({
  id: 'harlow',
  name: 'Harlow Commons',
  replyToEmail: 'desk@harlow.example',
  timeZone: 'UTC',
  createdAt: 0,
});

const parseBranding = fields => brandingSchema.safeParse({...organisation, ...fields});

test('accepts the default branding', () => {
  expect(parseBranding({}).success).toBe(true);
});

test('stores a colour in upper case with its hash sign', () => {
  expect(parseBranding({brandColor: ' 0f766e '}).data.brandColor).toBe('#0F766E');
});

test.each(['red', '#FFF', '#12345G', '#112233;color:red'])('refuses the colour %s', brandColor => {
  expect(parseBranding({brandColor}).success).toBe(false);
});

test.each([
  ['Hi {nickname}', '{nickname}'],
  ['Hi {firstname}', '{firstname}'],
  ['Hi {constructor}', '{constructor}'],
  ['Hi {firstName', '{'],
  ['Hi {{firstName}}', '{'],
])('names the unknown placeholder in "%s"', (templateText, expected) => {
  expect(parseBranding({templateText}).error.issues[0].message).toContain(`“${expected}” is not a placeholder`);
});

test('refuses a line break in the sender name', () => {
  expect(parseBranding({senderName: 'Desk\r\nBcc: all@example.com'}).success).toBe(false);
});
