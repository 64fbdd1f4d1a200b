import {expect, test} from 'vitest';
import {classifySendError} from './sendError';

test.each([
  ['RCPT TO', '550 5.1.1 User unknown', 'rejected'],
  ['RCPT TO', '550 No such user', 'rejected'],
  ['DATA', '552 5.3.4 Message too big', 'rejected'],
  ['RCPT TO', '450 4.2.0 Greylisted', 'mailbox_unavailable'],
  ['RCPT TO', '452 4.2.2 The email account that you tried to reach is over quota', 'mailbox_unavailable'],
  ['RCPT TO', '451 4.3.0 Temporary failure', 'deferred'],
  ['RCPT TO', '550 Unrouteable address', 'rejected'],
  ['RCPT TO', '550 5.1.1 <sender@example.com>: Recipient address rejected', 'rejected'],
  ['RCPT TO', '553 5.7.1 <mail@example.com>: Sender address rejected: not owned by user', 'deferred'],
  ['DATA', '552 5.2.2 The email account that you tried to reach is over quota', 'rejected'],
  ['DATA', '550 The from address does not match a verified Sender Identity', 'deferred'],
  ['DATA', '550 5.4.5 Daily user sending quota exceeded', 'deferred'],
  ['DATA', '554 5.2.0 STOREDRV.Submission.Exception:SubmissionQuotaExceededException', 'deferred'],
  ['DATA', '554 5.2.252 SendAsDenied; the mailbox is not allowed to send as this user', 'deferred'],
  ['DATA', '554 Message rejected: Email address is not verified', 'deferred'],
  ['CONN', '554 No service', 'deferred'],
  ['STARTTLS', '502 Not implemented', 'deferred'],
  ['AUTH PLAIN', '535 Wrong password', 'deferred'],
  ['MAIL FROM', '550 Sender is not verified', 'deferred'],
  ['RCPT TO', '530 Authentication required', 'deferred'],
  ['RCPT TO', '554 5.7.1 Relay access denied', 'deferred'],
  ['DATA', '550-5.4.5 Daily sending quota exceeded', 'deferred'],
])('a reply to %s of "%s" is %s', (command, response, expectedReason) => {
  const error = {code: 'EENVELOPE', command, response, responseCode: parseInt(response, 10)};

  expect(classifySendError(error).reason).toBe(expectedReason);
});
