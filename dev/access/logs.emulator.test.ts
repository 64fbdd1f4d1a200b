import {randomUUID} from 'node:crypto';
import {getSignInCode} from '../testing/accounts';
import {runRetryJob} from '../testing/emails';
import {getLinkUrls, openPage} from '../testing/pageClient';
import {createPagesMailroom} from '../testing/pagesMailroom';
import {parsePickupCode} from '../testing/pickupCodes';
import {expect, test} from 'vitest';
import {requestSignInCode} from '@postnook/functions/auth/requestSignInCode';
import {verifySignInCode} from '@postnook/functions/auth/verifySignInCode';
import {extractItem} from '@postnook/functions/intake/extractItem';
import {notifyAll} from '@postnook/functions/notifications/notifyAll';
import {recordPickup} from '@postnook/functions/pickups/recordPickup';

const LABEL_TEXT = {
  recipientNameRaw: 'Ana Ruiz',
  trackingNumber: '1Z999AA10123456784',
  senderName: 'Quill Stationers',
  senderAddress: '7 Foundry Lane',
};
const LABEL = Object.fromEntries(Object.entries(LABEL_TEXT).map(([name, value]) => [name, {value, confidence: 1}]));
const FORWARD_ADDRESS = '12 Orchard Way';

const SENSITIVE_PATTERNS = {
  code: /\b\d{3} ?\d{3}\b/,
  // Every signed token starts with the base64 of `{"`.
  token: /eyJ/,
  emailAddress: /@/,
  labelText: new RegExp(Object.values(LABEL_TEXT).join('|'), 'i'),
  forwardAddress: new RegExp(FORWARD_ADDRESS),
};

async function signInAfterFailures(mailroom) {
  const {email} = mailroom.staff;
  for (const replyCode of [550, 250]) {
    mailroom.inbox.setReplyPolicy(() => replyCode);
    await mailroom.call(requestSignInCode, {emailId: randomUUID(), email});
  }
  const code = getSignInCode(mailroom.inbox.emails, email);
  await mailroom.call(verifySignInCode, {email, code});
  await expect(mailroom.call(verifySignInCode, {email, code})).rejects.toMatchObject({code: 'wrong_sign_in_code'});
}

async function scanLabel(mailroom, extraction) {
  const itemId = await mailroom.addPhoto();
  mailroom.extractor.enqueue(extraction);
  const capture = {direction: 'inbound', batchId: null, location: null, takenBy: mailroom.staff.id, takenAt: 1};
  await mailroom.call(extractItem, {itemId, ...capture});
  return itemId;
}

/** Returns the arrival e-mail. */
async function notifyAfterFailures(mailroom) {
  mailroom.inbox.setReplyPolicy(() => 451);
  await mailroom.call(notifyAll, {scope: 'ready'});
  mailroom.inbox.setReplyPolicy(() => 250);
  await runRetryJob(mailroom);
  return mailroom.inbox.getEmailsTo(mailroom.recipient.email).at(-1);
}

async function requestForwardingWithFailures(mailroom, arrivalEmail) {
  const [url] = getLinkUrls(arrivalEmail.html, 'Forward');
  await openPage(url.slice(0, -5));
  mailroom.push.failNextSends(2);
  await (await openPage(url)).submitForm('Ask to forward it', {forwardAddress: FORWARD_ADDRESS});

  await mailroom.dependencies.database.items.doc(mailroom.item.id).delete();
  await openPage(await mailroom.createRequestUrl('hold'));
}

async function pickUpAfterFailures(mailroom, itemId, code) {
  const {id} = mailroom.recipient;
  const request = {proofId: randomUUID(), recipientId: id, collectorId: id, itemIds: [itemId]};
  const submitCode = enteredCode =>
    mailroom.call(recordPickup, {...request, proof: {method: 'code', code: enteredCode}});

  await expect(submitCode(code === '111111' ? '222222' : '111111')).rejects.toMatchObject({code: 'wrong_pickup_code'});
  await mailroom.inbox.stop();
  await submitCode(code);
  await runRetryJob(mailroom);
}

test('logs hold no code, token, address or label text after a failure in each step', async () => {
  const mailroom = await createPagesMailroom();
  mailroom.dependencies.extractionTimeoutMs = 50;

  await signInAfterFailures(mailroom);
  await scanLabel(mailroom, 'failure');
  await scanLabel(mailroom, 'timeout');
  const itemId = await scanLabel(mailroom, LABEL);
  const arrivalEmail = await notifyAfterFailures(mailroom);
  await requestForwardingWithFailures(mailroom, arrivalEmail);
  await pickUpAfterFailures(mailroom, itemId, parsePickupCode(arrivalEmail));

  expect(new Set(mailroom.logs.map(line => line.split(' {')[0]))).toEqual(
    new Set([
      'E-mail delivery failed',
      'Label extraction failed',
      'Push gateway is unreachable',
      'A recipient page failed',
    ]),
  );
  for (const [kind, pattern] of Object.entries(SENSITIVE_PATTERNS)) {
    expect.soft(mailroom.logs.join('\n'), kind).not.toMatch(pattern);
  }
});
