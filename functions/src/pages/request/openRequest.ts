import type {Item} from '@postnook/domain/items/item';
import type {ItemChange} from '@postnook/domain/items/itemChange';
import {SYSTEM_ACTOR} from '@postnook/domain/items/itemEvent';
import {isClosedStatus} from '@postnook/domain/items/status';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {buildActionRequest, type ActionRequest} from '@postnook/domain/requests/actionRequest';
import type {Transaction} from 'firebase-admin/firestore';
import {alertStaff} from '../../alerts/alertStaff';
import {readItem, writeItemChanges} from '../../items/itemWriter';
import {getOwnedDocument} from '../../shared/database';
import type {Dependencies} from '../../shared/dependencies';
import type {LinkTo} from '../../shared/pageLinks';
import type {PageRequest} from '../page';
import {isTokenExpired, isTokenSpent, spendToken} from '../spentTokens';
import {getSubmissionId} from '../submission';
import type {RequestDetails} from './requestForm';

type RequestLinkState =
  | {kind: 'closed' | 'reassigned' | 'not_offered' | 'expired' | 'spent'}
  | {kind: 'usable'; item: Item; requestId: string}
  | {kind: 'requested' | 'opened'; item: Item; request: ActionRequest};

export async function readRequestLinkState(
  dependencies: Dependencies,
  transaction: Transaction,
  {token, organisation, form}: PageRequest,
  link: LinkTo<'request'>,
): Promise<RequestLinkState> {
  const item = await readItem(dependencies, transaction, link.orgId, link.itemId);
  if (isClosedStatus(item.status)) return {kind: 'closed'};
  // This precedes the open request, which belongs to the new recipient and may hold their address.
  if (item.recipientId !== link.recipientId || item.recipientVersion !== link.recipientVersion) {
    return {kind: 'reassigned'};
  }
  if (item.openRequestId) {
    const snapshot = await transaction.get(dependencies.database.actionRequests.doc(item.openRequestId));
    return {kind: 'requested', item, request: getOwnedDocument(snapshot, link.orgId)};
  }
  if (!organisation.offeredServices.includes(link.type)) return {kind: 'not_offered'};
  if (isTokenExpired(dependencies, token)) return {kind: 'expired'};
  // Reloading a submitted form does not ask again, even after its request was declined.
  const requestId = getSubmissionId(dependencies, token, form ?? {});
  const isRepeat = form && (await transaction.get(dependencies.database.actionRequests.doc(requestId))).exists;
  if (isRepeat || (await isTokenSpent(dependencies, transaction, token))) return {kind: 'spent'};
  return {kind: 'usable', item, requestId};
}

function getOpeningChanges(item: Item, request: ActionRequest, recipient: Recipient): ItemChange[] {
  const opening: ItemChange = {
    kind: 'request_opened',
    actor: {id: recipient.id, name: recipient.name},
    fields: {openRequestId: request.id},
    parameters: {requestType: request.type},
  };
  // The link proves that the e-mail arrived, even if the mail server's reply to it was lost.
  return item.status === 'awaiting_notification' ? [{kind: 'notify', actor: SYSTEM_ACTOR}, opening] : [opening];
}

/** Opens the request that `link` names and alerts staff. When the link is not usable it only returns the reason. */
export async function openRequest(
  dependencies: Dependencies,
  pageRequest: PageRequest,
  link: LinkTo<'request'>,
  details: RequestDetails,
): Promise<RequestLinkState> {
  const {database, getTime} = dependencies;
  const {token, recipient} = pageRequest;
  const {orgId, itemId, recipientId, type} = link;

  const state = await database.firestore.runTransaction(async (transaction): Promise<RequestLinkState> => {
    const storedState = await readRequestLinkState(dependencies, transaction, pageRequest, link);
    if (storedState.kind !== 'usable') return storedState;

    const {item, requestId} = storedState;
    const request = buildActionRequest({
      id: requestId,
      orgId,
      itemId,
      mailroomId: item.mailroomId,
      recipientId,
      type,
      createdAt: getTime(),
      ...details,
    });
    transaction.create(database.actionRequests.doc(request.id), request);
    writeItemChanges(dependencies, transaction, item, ...getOpeningChanges(item, request, recipient));
    spendToken(dependencies, transaction, token, requestId);
    return {kind: 'opened', item, request};
  });

  if (state.kind === 'opened') {
    const parameters = {requestType: type, name: recipient.name, carrier: state.item.carrier};
    await alertStaff(dependencies, orgId, {code: 'request_opened', parameters, itemId});
  }
  return state;
}
