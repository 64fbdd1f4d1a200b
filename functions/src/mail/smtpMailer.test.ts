import {startSmtpInbox} from '@postnook/dev/testing/smtpInbox';
import {expect, onTestFinished, test} from 'vitest';
import {createSmtpMailer, getTransportOptions} from './smtpMailer';

const MESSAGE = {from: 'desk@example.com', to: 'ana@example.com', text: 'Hello'};

async function setUpMailer(urlQuery = '') {
  const inbox = await startSmtpInbox();
  const mailer = createSmtpMailer(inbox.url + urlQuery);
  onTestFinished(async () => {
    mailer.close();
    await inbox.stop();
  });
  return {inbox, mailer};
}

test.each([
  ['smtp://user:password@mail.example.com:587', true],
  ['smtp://localhost.example.com', true],
  ['smtp://localhost:1025', false],
  ['smtp://127.0.0.1:1025', false],
  ['smtp://[::1]:1025', false],
])('%s has requireTLS %s', (smtpUrl, expectedValue) => {
  expect(getTransportOptions(smtpUrl).requireTLS).toBe(expectedValue);
});

test('with requireTLS, a server without STARTTLS gets no message', async () => {
  const {inbox, mailer} = await setUpMailer('?requireTLS=true');

  await expect(mailer.sendMail(MESSAGE)).rejects.toMatchObject({code: 'ETLS'});
  expect(inbox.emails).toEqual([]);
});

test('a server that never replies fails the send with a timeout', async () => {
  const {inbox, mailer} = await setUpMailer('?socketTimeout=50');
  inbox.setReplyPolicy(() => new Promise(() => {}));

  await expect(mailer.sendMail(MESSAGE)).rejects.toMatchObject({code: 'ETIMEDOUT'});
});

test('an attachment is not read from a file', async () => {
  const {mailer} = await setUpMailer();

  const send = mailer.sendMail({...MESSAGE, attachments: [{path: 'dev/fixtures/labels/001.jpg'}]});

  await expect(send).rejects.toThrow('File access rejected');
});

test('an attachment is not fetched from a URL', async () => {
  const {inbox, mailer} = await setUpMailer();

  const send = mailer.sendMail({...MESSAGE, attachments: [{href: inbox.url.replace('smtp:', 'http:')}]});

  await expect(send).rejects.toThrow('Url access rejected');
});
