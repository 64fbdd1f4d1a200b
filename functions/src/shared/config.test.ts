import {getLocalSettings} from '@postnook/dev/functions/environment';
import {expect, test} from 'vitest';
import {parseConfig} from './config';

test.each(Object.keys(getLocalSettings()))('a missing %s stops start-up with its name', name => {
  expect(() => parseConfig({...getLocalSettings(), [name]: undefined})).toThrow(name);
});

test('a signing secret under 32 characters is refused', () => {
  expect(() => parseConfig({...getLocalSettings(), SIGNING_SECRET: 'short'})).toThrow('SIGNING_SECRET');
});

test.each(['pass/word', '123/word', 'pass#word', '123#word', 'pass?word', '123?word'])(
  'the SMTP password %s is refused with the encoding to use',
  password => {
    const settings = {...getLocalSettings(), SMTP_URL: `smtp://user:${password}@mail.example.com:587`};

    expect(() => parseConfig(settings)).toThrow(/SMTP_URL .*%2F/);
  },
);

test.each([
  'smtp://user:pass%2Fword@mail.example.com:587',
  'smtps://desk@example.com:password@mail.example.com:465/',
  'smtp://user:password@mail.example.com:587?maxConnections=2',
])('%s is accepted', smtpUrl => {
  expect(parseConfig({...getLocalSettings(), SMTP_URL: smtpUrl}).smtpUrl).toBe(smtpUrl);
});
