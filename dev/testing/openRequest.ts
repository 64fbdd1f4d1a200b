import {randomUUID} from 'node:crypto';
import type {Item} from '@postnook/domain/items/item';
import {buildActionRequest, type ActionRequest, type RequestType} from '@postnook/domain/requests/actionRequest';
import type {Resolution} from '@postnook/domain/requests/callables';
import {resolveRequest} from '@postnook/functions/requests/resolveRequest';
import {addDelivery} from './emails';
import {createTestMailroom} from './testMailroom';

/** Creates an organisation with one waiting item, which has an open request of `type`. */
export async function createOpenRequest(
  type: RequestType,
  requestFields: Partial<ActionRequest> = {},
  itemFields: Partial<Item> = {},
) {
  const mailroom = await createTestMailroom();
  const {orgId, setDocument, listDocuments, call} = mailroom;
  const id = randomUUID();
  const {recipient, item} = await addDelivery(mailroom, {status: 'awaiting_pickup', openRequestId: id, ...itemFields});
  const ids = {id, orgId, itemId: item.id, recipientId: recipient.id};
  await setDocument(`actionRequests/${id}`, buildActionRequest({...ids, type, createdAt: 1, ...requestFields}));

  return {
    ...mailroom,
    recipient,
    item,
    requestId: id,
    resolve: (resolution: Resolution) => call(resolveRequest, {requestId: id, resolution}),
    getRequest: async () => (await listDocuments('actionRequests'))[0],
  };
}
