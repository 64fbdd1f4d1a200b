import {randomUUID} from 'node:crypto';
import type {Item} from '@postnook/domain/items/item';
import {createFieldSpans} from '@postnook/domain/labels/nameSpan';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {SECOND_MS} from '@postnook/domain/shared/time';
import {designateGuest} from '@postnook/functions/guests/designateGuest';
import {updateItem} from '@postnook/functions/intake/updateItem';
import {changeItems} from '@postnook/functions/itemActions/changeItems';
import {mergeRecipients} from '@postnook/functions/merge/mergeRecipients';
import {notifyAll} from '@postnook/functions/notifications/notifyAll';
import {recordPickup} from '@postnook/functions/pickups/recordPickup';
import {updateRecipient} from '@postnook/functions/recipients/updateRecipient';
import {resolveRequest} from '@postnook/functions/requests/resolveRequest';
import {createPageUrl} from '@postnook/functions/shared/pageLinks';
import {onTestFinished} from 'vitest';
import {openPage, startPagesServer} from './pageClient';
import {createTestMailroom} from './testMailroom';

/** Matches every text that `createPersonMailroom` stores about Zelda, and nothing else that it stores. */
export const PERSONAL_TEXT_PATTERN = /zelda|quartz|zinnia|xerxes|yolanda|wisteria|555 0142|S9042771|1Z9QQ|Unit 77Q/i;

const ZELDA = {
  name: 'Zelda Zinnia',
  email: 'zelda.old@example.com',
  phone: '555 0142 77',
  externalId: 'S9042771',
  unit: 'Unit 77Q',
  aliases: ['Zelda Quartz-Moon'],
  householdNames: ['Xerxes Quartz'],
  deskNote: 'Lives by the wisteria',
};

/**
 * Creates a mailroom in which Zelda has left every kind of trace through the real handlers.
 * She was renamed, changed her address and was merged. Leo, her pickup person, is someone else.
 */
export async function createPersonMailroom() {
  const mailroom = await createTestMailroom();
  const {dependencies, call, admin, inbox, addItem, addPhoto, addRecipient} = mailroom;
  onTestFinished((await startPagesServer(mailroom)).stop);
  dependencies.pushGateway = mailroom.production.pushGateway;
  mailroom.clock.setTime(Date.parse('2027-01-11T15:00:00Z'));

  const zelda = await addRecipient(ZELDA);
  const duplicate = await addRecipient({name: 'Z Quartz', email: 'quartz@example.org'});
  const leo = await addRecipient({name: 'Leo Park', designatedPickupId: zelda.id, deskNote: 'Ask Zelda Quartz first'});
  const photoKeys: string[] = [];

  async function addPersonalPhoto(): Promise<string> {
    const key = await addPhoto();
    photoKeys.push(key);
    return key;
  }

  async function deliverItem({id: recipientId}: Recipient, fields: Partial<Item> = {}): Promise<string> {
    const {id: itemId} = await addItem({carrier: 'UPS', ...fields});
    await call(updateItem, {itemId, recipientId});
    mailroom.clock.advance(SECOND_MS);
    await call(notifyAll, {scope: 'ready'});
    return itemId;
  }

  function collectItem(itemId: string, {id: recipientId}: Recipient, collectorId: string, evidenceKey: string) {
    const proof = {method: 'signature', evidenceKey} as const;
    return call(recordPickup, {proofId: randomUUID(), recipientId, collectorId, itemIds: [itemId], proof});
  }

  async function requestForward(itemId: string): Promise<string> {
    const url = await createPageUrl(dependencies, zelda, {
      page: 'request',
      itemId,
      recipientVersion: 1,
      type: 'forward',
    });
    await (await openPage(url)).submitForm('Ask to forward it', {forwardAddress: '9 Wisteria Lane'});
    return (await mailroom.getItem(itemId))?.openRequestId ?? '';
  }

  const recipientNameRaw = 'XERXES QUARTZ';
  const ownItemId = await deliverItem(zelda, {
    recipientNameRaw,
    trackingNumber: '1Z9QQ0000000001',
    notes: 'Smells of wisteria',
    isDamaged: true,
    photoKey: await addPersonalPhoto(),
    damagePhotoKeys: [await addPersonalPhoto()],
  });
  await collectItem(ownItemId, zelda, zelda.id, await addPersonalPhoto());

  const forwardedId = await deliverItem(zelda);
  await call(resolveRequest, {requestId: await requestForward(forwardedId), resolution: {action: 'complete'}});

  const reassignedId = await deliverItem(zelda, {recipientNameRaw: 'ZELDA ZINNIA', photoKey: await addPersonalPhoto()});
  await requestForward(reassignedId);
  await call(updateItem, {itemId: reassignedId, recipientId: leo.id});

  const leoPhotoKey = await addPhoto();
  const leoItemId = await deliverItem(leo, {
    recipientNameRaw: 'LEO PARK',
    photoKey: leoPhotoKey,
    notes: 'Zelda Quartz rang',
  });
  await collectItem(leoItemId, leo, zelda.id, await addPersonalPhoto());

  const guestId = randomUUID();
  await call(designateGuest, {recipientId: zelda.id, guestId, name: 'Yolanda Vega', endDate: null}, admin);
  await collectItem(await deliverItem(zelda), zelda, guestId, await addPersonalPhoto());

  const {id: outboundId} = await addItem({
    direction: 'outbound',
    recipientId: zelda.id,
    destinationAddress: '1 Wisteria Way',
  });
  await call(changeItems, {changeId: randomUUID(), itemIds: [outboundId], change: {action: 'mark_sent'}});

  inbox.setReplyPolicy(address => (address === duplicate.email ? 451 : 250));
  const undeliveredId = await deliverItem(duplicate);
  await call(changeItems, {changeId: randomUUID(), itemIds: [undeliveredId], change: {action: 'return_to_sender'}});
  await call(mergeRecipients, {keptId: zelda.id, mergedId: duplicate.id}, admin);

  const fields = {name: 'Zelda Quartz', email: 'zelda@example.com', designatedPickupId: leo.id};
  await call(updateRecipient, {recipientId: zelda.id, fields}, admin);

  const nameSpans = createFieldSpans({recipientNameRaw: {value: 'QUARTZ, ZELDA', confidence: 1}});
  const label = {recipientNameRaw: 'QUARTZ, ZELDA', nameSpans, photoKey: await addPersonalPhoto()};
  await addItem({...label, status: 'forwarded', forwardAddress: '9 Wisteria Lane', closedAt: 1});

  return {...mailroom, zelda: {...zelda, ...fields}, leo, guestId, photoKeys, leoPhotoKey, ownItemId, leoItemId};
}
