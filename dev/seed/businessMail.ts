import {randomUUID} from 'node:crypto';
import {buildItem} from '@postnook/domain/items/item';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {buildActionRequest} from '@postnook/domain/requests/actionRequest';
import {DAY_MS, HOUR_MS} from '@postnook/domain/shared/time';
import {storeItem} from '@postnook/functions/items/itemWriter';
import {postScannedPages} from '@postnook/functions/ledger/ledgerPages';
import type {Dependencies} from '@postnook/functions/shared/dependencies';

const LETTER_COUNT = 36;

/** Gives the monthly report letters to show: one every other day for a business, either forwarded or scanned and discarded. */
export async function seedBusinessMail({database, getTime}: Dependencies, recipients: Recipient[]): Promise<number> {
  const members = recipients.filter(({businessName}) => businessName);
  const batch = database.firestore.batch();
  for (let index = 0; index < LETTER_COUNT; index++) {
    const member = members[index % members.length];
    if (!member) throw new Error('recipients has no member of a business');
    const {id: recipientId, orgId, name} = member;
    const receivedAt = getTime() - (index + 1) * 2 * DAY_MS;
    const closedAt = receivedAt + HOUR_MS;
    const isForwarded = index % 3 === 0;
    const letter = buildItem({
      id: randomUUID(),
      orgId,
      direction: 'inbound',
      status: isForwarded ? 'forwarded' : 'discarded',
      isLetter: true,
      carrier: 'USPS',
      recipientId,
      recipientNameRaw: name,
      forwardAddress: isForwarded ? '18 Linden Row, Portland OR 97205' : null,
      forwardTrackingNumber: isForwarded ? `HC${70412800 + index}` : null,
      createdBy: 'seed',
      receivedAt,
      closedAt,
      closedByName: 'Jo Marsh',
    });
    storeItem(database, batch, letter);
    if (isForwarded) continue;

    const request = buildActionRequest({
      id: randomUUID(),
      orgId,
      itemId: letter.id,
      recipientId,
      type: 'snap_send',
      status: 'completed',
      pageCount: 1 + (index % 5),
      createdAt: receivedAt,
      resolvedAt: closedAt,
      resolvedByName: letter.closedByName,
    });
    batch.set(database.actionRequests.doc(request.id), request);
    postScannedPages(database.firestore, batch, request);
  }
  await batch.commit();
  return LETTER_COUNT;
}
