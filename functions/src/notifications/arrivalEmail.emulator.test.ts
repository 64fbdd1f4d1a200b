import {randomUUID} from 'node:crypto';
import {createPagesMailroom} from '@postnook/dev/testing/pagesMailroom';
import {once} from 'es-toolkit';
import {describe, expect, test} from 'vitest';
import {updateItem} from '../intake/updateItem';
import {changeItems} from '../itemActions/changeItems';
import {mergeRecipients} from '../merge/mergeRecipients';
import {notifyAll} from './notifyAll';

async function setUpMailroom() {
  const mailroom = await createPagesMailroom({status: 'awaiting_notification'});
  const {call, callWithoutDelivery, inbox, item, recipient} = mailroom;
  return {
    ...mailroom,
    otherRecipient: await mailroom.addRecipient({name: 'Leo Park'}),
    applyAction: (action, itemId = item.id) =>
      callWithoutDelivery(changeItems, {changeId: randomUUID(), itemIds: [itemId], change: {action}}),
    reassignItem: ({id}) => callWithoutDelivery(updateItem, {itemId: item.id, recipientId: id}),

    /** Runs `applyChange` before the mail server replies to the arrival e-mail. Returns the later e-mails' subjects. */
    async notifyDuring(applyChange, replyCode = 250) {
      const applyChangeOnce = once(applyChange);
      inbox.setReplyPolicy(async () => {
        await applyChangeOnce();
        return replyCode;
      });
      await call(notifyAll, {scope: 'ready'});
      const subjects = inbox.getEmailsTo(recipient.email).map(email => email.subject);
      return subjects.filter(subject => !subject.startsWith('You have')).sort();
    },
  };
}

describe('while the arrival e-mail is being sent', () => {
  test.each([
    ['return_to_sender', ['Your package has been returned to the sender']],
    ['remove', ['Your package has been taken off our list']],
    ['tell_in_person', []],
  ])('the action %s is followed by %j', async (action, expectedSubjects) => {
    const {notifyDuring, applyAction} = await setUpMailroom();

    expect(await notifyDuring(() => applyAction(action))).toEqual(expectedSubjects);
  });

  test('a change of recipient is followed by a correction', async () => {
    const {notifyDuring, reassignItem, otherRecipient} = await setUpMailroom();

    expect(await notifyDuring(() => reassignItem(otherRecipient))).toEqual(['Correction: that package isn’t yours']);
  });

  test('items that close with different statuses get one e-mail each', async () => {
    const {notifyDuring, applyAction, addItem, recipient} = await setUpMailroom();
    const secondItem = await addItem({status: 'awaiting_notification', recipientId: recipient.id});

    const subjects = await notifyDuring(async () => {
      await applyAction('return_to_sender');
      await applyAction('remove', secondItem.id);
    });

    expect(subjects).toEqual([
      'Your package has been returned to the sender',
      'Your package has been taken off our list',
    ]);
  });

  test('a change of recipient that is undone needs no correction', async () => {
    const {notifyDuring, reassignItem, recipient, otherRecipient} = await setUpMailroom();

    const subjects = await notifyDuring(async () => {
      await reassignItem(otherRecipient);
      await reassignItem(recipient);
    });

    expect(subjects).toEqual([]);
  });

  test('a merge of the recipient needs no correction', async () => {
    const {notifyDuring, callWithoutDelivery, recipient, otherRecipient, admin, getItem, item} = await setUpMailroom();
    const request = {keptId: otherRecipient.id, mergedId: recipient.id};

    const subjects = await notifyDuring(() => callWithoutDelivery(mergeRecipients, request, admin));

    expect(await getItem(item.id)).toMatchObject({recipientId: otherRecipient.id});
    expect(subjects).toEqual([]);
  });

  test('a change of recipient is followed by a correction when the reply is lost', async () => {
    const {notifyDuring, reassignItem, otherRecipient} = await setUpMailroom();

    const subjects = await notifyDuring(() => reassignItem(otherRecipient), 'lost');

    expect(subjects).toEqual(['Correction: that package isn’t yours']);
  });

  test('a return needs no correction when the mail server refuses the arrival e-mail', async () => {
    const {notifyDuring, applyAction, listDocuments} = await setUpMailroom();

    await notifyDuring(() => applyAction('return_to_sender'), 550);

    expect(await listDocuments('outbox')).toMatchObject([{content: {kind: 'arrival'}}]);
  });
});

describe('before the retry of an arrival e-mail', () => {
  async function failFirstAttempt(reply) {
    const mailroom = await setUpMailroom();
    mailroom.inbox.setReplyPolicy(() => reply);
    await mailroom.call(notifyAll, {scope: 'ready'});
    mailroom.inbox.setReplyPolicy(() => 250);
    mailroom.inbox.emails.length = 0;
    return mailroom;
  }

  test.each([
    ['lost', ['Correction: that package isn’t yours']],
    [421, []],
  ])('whose reply was %s, a change of recipient sends %j', async (reply, expectedSubjects) => {
    const {call, inbox, item, otherRecipient} = await failFirstAttempt(reply);

    await call(updateItem, {itemId: item.id, recipientId: otherRecipient.id});

    expect(inbox.emails.map(email => email.subject)).toEqual(expectedSubjects);
  });

  test('whose reply was lost, a removal is reported to the recipient', async () => {
    const {call, inbox, item} = await failFirstAttempt('lost');

    await call(changeItems, {changeId: randomUUID(), itemIds: [item.id], change: {action: 'remove'}});

    expect(inbox.emails).toMatchObject([{subject: 'Your package has been taken off our list'}]);
  });

  test('whose reply was lost, the next recipient gets no correction', async () => {
    const {call, inbox, item, recipient, otherRecipient} = await failFirstAttempt('lost');
    await call(updateItem, {itemId: item.id, recipientId: otherRecipient.id});

    await call(updateItem, {itemId: item.id, recipientId: recipient.id});

    expect(inbox.getEmailsTo(otherRecipient.email)).toEqual([]);
  });
});
