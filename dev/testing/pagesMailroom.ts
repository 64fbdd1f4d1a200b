import type {Item} from '@postnook/domain/items/item';
import type {Organisation} from '@postnook/domain/organisations/organisation';
import type {RequestType} from '@postnook/domain/requests/actionRequest';
import {createPageUrl} from '@postnook/functions/shared/pageLinks';
import {onTestFinished} from 'vitest';
import {startPagesServer} from './pageClient';
import {createTestMailroom} from './testMailroom';

/** Creates a mailroom that serves its pages, on Monday 11 January 2027, with one item waiting for Ana Ruiz. */
export async function createPagesMailroom(
  itemFields: Partial<Item> = {},
  organisationFields: Partial<Organisation> = {},
) {
  const mailroom = await createTestMailroom(organisationFields);
  const {dependencies} = mailroom;
  onTestFinished((await startPagesServer(mailroom)).stop);
  mailroom.clock.setTime(Date.parse('2027-01-11T15:00:00Z'));

  const recipient = await mailroom.addRecipient();
  const recipientId = recipient.id;
  const item = await mailroom.addItem({status: 'awaiting_pickup', recipientId, carrier: 'UPS', ...itemFields});

  return {
    ...mailroom,
    recipient,
    item,
    createRequestUrl: (type: RequestType) =>
      createPageUrl(dependencies, recipient, {page: 'request', itemId: item.id, recipientVersion: 0, type}),
    createRecipientUrl: (page: 'items' | 'new_code' | 'pickup_person') =>
      createPageUrl(dependencies, recipient, {page}),
    createConfirmationUrl: (pickupPersonId: string | null) =>
      createPageUrl(dependencies, recipient, {page: 'confirm_pickup_person', pickupPersonId}),
  };
}
