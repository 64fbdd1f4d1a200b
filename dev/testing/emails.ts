import {randomUUID} from 'node:crypto';
import type {Item} from '@postnook/domain/items/item';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {enqueueEmailOnce} from '@postnook/functions/outbox/enqueueEmail';
import {MAX_RETRY_DELAY_MS, type EmailContent} from '@postnook/functions/outbox/outboxEntry';
import {retryDueEmails} from '@postnook/functions/outbox/retryDueEmails';
import type {TestMailroom} from './testMailroom';

/** Adds a recipient with one item, which awaits notification unless `itemFields` says otherwise. */
export async function addDelivery(
  mailroom: TestMailroom,
  itemFields: Partial<Item> = {},
  recipientFields: Partial<Recipient> = {},
) {
  const recipient = await mailroom.addRecipient(recipientFields);
  const item = await mailroom.addItem({status: 'awaiting_notification', recipientId: recipient.id, ...itemFields});
  return {recipient, item};
}

export function addDeliveries(mailroom: TestMailroom, count: number, itemFields: Partial<Item> = {}) {
  return Promise.all(Array.from({length: count}, () => addDelivery(mailroom, itemFields)));
}

/** Enqueues an e-mail, and returns its id once the trigger's attempt has ended. */
export async function sendEmail(
  {dependencies, orgId, waitForDeliveries}: Pick<TestMailroom, 'dependencies' | 'orgId' | 'waitForDeliveries'>,
  content: EmailContent,
  id: string = randomUUID(),
) {
  await enqueueEmailOnce(dependencies, {id, orgId, content});
  await waitForDeliveries();
  return id;
}

/** Advances the clock, by default past any backoff, and runs the retry job. */
export function runRetryJob(
  {dependencies, clock}: Pick<TestMailroom, 'dependencies' | 'clock'>,
  delayMs = MAX_RETRY_DELAY_MS,
): Promise<void> {
  clock.advance(delayMs);
  return retryDueEmails(dependencies);
}

/** Returns the alerts that the mailroom's staff member received. */
export function getStaffAlerts({push, staff}: TestMailroom) {
  return push.messages.filter(message => message.staffId === staff.id).map(({staffId, ...alert}) => alert);
}

/** Returns the kinds of the events in an item's history, in no particular order. */
export async function getEventKinds(mailroom: TestMailroom, itemId: string): Promise<string[]> {
  const events = await mailroom.listDocuments('itemEvents');
  return events.filter(event => event.itemId === itemId).map(event => event.kind);
}
