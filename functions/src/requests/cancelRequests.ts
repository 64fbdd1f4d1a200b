import type {Item} from '@postnook/domain/items/item';
import type {Actor} from '@postnook/domain/items/itemEvent';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {UNRESOLVED_REQUEST_STATUSES, type ActionRequest} from '@postnook/domain/requests/actionRequest';
import type {Transaction} from 'firebase-admin/firestore';
import {readItem, writeItemChanges} from '../items/itemWriter';
import {getReadableDocuments} from '../shared/collection';
import type {Dependencies} from '../shared/dependencies';
import {buildQuery} from '../shared/query';
import {writeRequest} from './requestWriter';

export interface RequestedItem {
  request: ActionRequest;
  item: Item;
}

export async function readUnresolvedRequests(
  dependencies: Dependencies,
  transaction: Transaction,
  {id: recipientId, orgId}: Recipient,
): Promise<RequestedItem[]> {
  const query = buildQuery(dependencies.database.actionRequests, orgId)
    .where('recipientId', '==', recipientId)
    .where('status', 'in', UNRESOLVED_REQUEST_STATUSES);
  return Promise.all(
    getReadableDocuments((await transaction.get(query)).docs).map(async request => ({
      request,
      item: await readItem(dependencies, transaction, orgId, request.itemId),
    })),
  );
}

/** Cancels the requests and tells their recipient. It only writes. */
export function cancelRequests(
  dependencies: Dependencies,
  transaction: Transaction,
  requestedItems: RequestedItem[],
  actor: Actor,
): void {
  const resolution = {status: 'cancelled', resolvedAt: dependencies.getTime(), resolvedByName: actor.name} as const;
  for (const {request, item} of requestedItems) {
    writeItemChanges(dependencies, transaction, item, {
      kind: 'request_cancelled',
      actor,
      fields: {openRequestId: null},
      parameters: {requestType: request.type},
    });
    writeRequest(dependencies, transaction, {...request, ...resolution});
  }
}
