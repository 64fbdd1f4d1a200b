import {expect, test} from 'vitest';
import {classifySendError, isMailboxRefusal} from './sendError';

test.each([
  ['RCPT TO', '550 5.1.1 User unknown', 'rejected'],
  ['RCPT TO', '550 No such user', 'rejected'],
  ['DATA', '552 5.3.4 Message too big', 'rejected'],
  ['RCPT TO', '450 4.2.0 Greylisted', 'deferred'],
  ['CONN', '554 No service', 'deferred'],
  ['STARTTLS', '502 Not implemented', 'deferred'],
  ['AUTH PLAIN', '535 Wrong password', 'deferred'],
  ['MAIL FROM', '550 Sender is not verified', 'deferred'],
  ['RCPT TO', '530 Authentication required', 'rejected'],
  ['RCPT TO', '554 5.7.1 Relay access denied', 'rejected'],
  ['DATA', '550-5.4.5 Daily sending quota exceeded', 'rejected'],
])('a reply to %s of "%s" is %s', (command, response, expectedReason) => {
  const error = {code: 'EENVELOPE', command, response, responseCode: parseInt(response, 10)};

  expect(classifySendError(error).reason).toBe(expectedReason);
});

test.each([
  ['550 5.1.1 User unknown', true],
  ['552 5.2.2 Mailbox full', true],
  ['554 Transaction failed', false],
])('isMailboxRefusal of "%s" is %s', (serverReply, expectedValue) => {
  expect(isMailboxRefusal(serverReply)).toBe(expectedValue);
});
