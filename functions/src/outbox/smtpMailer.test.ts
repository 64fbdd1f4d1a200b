import {startSmtpInbox} from '@postnook/dev/testing/smtpInbox';
import {once} from 'node:events';
import {createServer} from 'node:net';
import {generate as generateCertificate} from 'selfsigned';
import {expect, onTestFinished, test, vi} from 'vitest';
import {isReplyLost} from './sendError';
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

test.each([
  ['lost', true],
  [421, false],
  [550, false],
])('when the reply to the message is %s, isReplyLost is %s', async (reply, expectedValue) => {
  const {inbox, mailer} = await setUpMailer();
  inbox.setReplyPolicy(() => reply);

  expect(await mailer.sendMail(MESSAGE).catch(isReplyLost)).toBe(expectedValue);
});

/** Starts a server that disconnects at the first line that starts with `lastCommand`, and returns its URL. */
async function startDisconnectingServer(lastCommand) {
  const server = createServer(socket => {
    socket.write('220 Ready\r\n');
    socket.on('data', line =>
      line.toString().startsWith(lastCommand) ? socket.destroy() : socket.write('250 OK\r\n'),
    );
  }).listen(0, '127.0.0.1');
  onTestFinished(() => server.close());
  await once(server, 'listening');
  return `smtp://127.0.0.1:${server.address().port}`;
}

test.each(['EHLO', 'MAIL FROM', 'DATA'])('a disconnection at the %s command is not a lost reply', async command => {
  const mailer = createSmtpMailer(await startDisconnectingServer(command));
  onTestFinished(mailer.close);

  expect(await mailer.sendMail(MESSAGE).catch(isReplyLost)).toBe(false);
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

/** Starts a server that requires STARTTLS and a login. `buildUrl` returns a URL that trusts its certificate. */
async function startSecureInbox() {
  const {private: key, cert} = await generateCertificate([{name: 'commonName', value: 'localhost'}], {
    algorithm: 'sha256',
    extensions: [{name: 'subjectAltName', altNames: [{type: 7, ip: '127.0.0.1'}]}],
  });
  const inbox = await startSmtpInbox({
    key,
    cert,
    disabledCommands: [],
    authOptional: false,
    onAuth: ({username, password}, _session, reply) =>
      password === 'a/b#c' ? reply(null, {user: username}) : reply(new Error('Wrong password')),
  });
  onTestFinished(inbox.stop);

  function connectMailer(password, query = `?requireTLS=true&tls.ca=${encodeURIComponent(cert)}`) {
    const mailer = createSmtpMailer(inbox.url.replace('//', `//desk:${encodeURIComponent(password)}@`) + query);
    onTestFinished(mailer.close);
    return mailer;
  }

  return {inbox, connectMailer};
}

test('a server that requires STARTTLS and a login gets the message', async () => {
  const {inbox, connectMailer} = await startSecureInbox();

  await connectMailer('a/b#c').sendMail(MESSAGE);

  expect(inbox.emails).toMatchObject([{address: 'ana@example.com'}]);
});

test('a wrong password fails the send', async () => {
  const {connectMailer} = await startSecureInbox();

  await expect(connectMailer('wrong').sendMail(MESSAGE)).rejects.toMatchObject({code: 'EAUTH'});
});

test('a wrong password fails verifyConnection', async () => {
  const {connectMailer} = await startSecureInbox();

  await expect(connectMailer('wrong').verifyConnection()).rejects.toMatchObject({code: 'EAUTH'});
});

test('an untrusted certificate fails the send', async () => {
  const {connectMailer} = await startSecureInbox();

  await expect(connectMailer('a/b#c', '?requireTLS=true').sendMail(MESSAGE)).rejects.toThrow('self-signed certificate');
});

test('after the server closes an idle pooled connection, the next message uses a new one', async () => {
  const onClose = vi.fn();
  const inbox = await startSmtpInbox({socketTimeout: 500, onClose});
  onTestFinished(inbox.stop);
  const mailer = createSmtpMailer(inbox.url);
  onTestFinished(mailer.close);
  await mailer.sendMail(MESSAGE);
  await vi.waitUntil(() => onClose.mock.calls.length > 0, {timeout: 10_000});

  await mailer.sendMail(MESSAGE);

  expect(inbox.emails).toHaveLength(2);
});
