import type {Faker} from '@faker-js/faker';
import type {Item} from '@postnook/domain/items/item';
import type {ItemChange} from '@postnook/domain/items/itemChange';
import {SYSTEM_ACTOR, type Actor} from '@postnook/domain/items/itemEvent';
import {FIRST_MAILROOM_ID} from '@postnook/domain/mailrooms/mailroom';
import type {Organisation} from '@postnook/domain/organisations/organisation';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {buildActionRequest, requestTypeSchema} from '@postnook/domain/requests/actionRequest';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '@postnook/domain/shared/time';
import {writeItemChanges} from '@postnook/functions/items/itemWriter';
import {prepareUpload} from '@postnook/functions/media/image';
import {IN_USE, allocateNumbers} from '@postnook/functions/packageNumbers/numberPool';
import type {Dependencies} from '@postnook/functions/shared/dependencies';
import type {Transaction} from 'firebase-admin/firestore';
import pMap from 'p-map';
import {renderLabelPhoto} from './labelPhoto';
import {buildParcel} from './parcels';

/** How far a parcel has got. One that is to be collected waits until its pickup time has passed. */
type Outcome = 'collected' | 'unmatched' | 'matched' | 'waiting' | 'held' | 'requested';

interface Delivery {
  item: Item;
  recipient: Recipient;
  actor: Actor;
  outcome: Outcome;
  pickupAt: number;
}

export interface HistoryOptions {
  faker: Faker;
  organisation: Organisation;
  recipients: Recipient[];
  actors: Actor[];
  dayCount: number;
}

/** Deliveries that give every list and Home something to show, with their age in hours. */
const OPEN_DELIVERIES: [Outcome, number][] = [
  ['unmatched', 0.4],
  ['unmatched', 26],
  ['matched', 0.2],
  ['matched', 0.25],
  ['matched', 0.3],
  ['requested', 5],
  ['requested', 20],
  ['requested', 28],
  ['requested', 50],
  ['held', 70],
  ['held', 120],
  ['waiting', 200],
  ['waiting', 260],
];

/** One parcel in this many arrives at the second mailroom, if there is one. */
const SECOND_MAILROOM_INTERVAL = 4;

function planDeliveries({faker, organisation, recipients, actors, dayCount}: HistoryOptions, now: number): Delivery[] {
  const secondMailroomId = organisation.mailrooms[1]?.id ?? FIRST_MAILROOM_ID;
  let deliveryCount = 0;

  function planDelivery(outcome: Outcome, receivedAt: number): Delivery {
    const recipient = faker.helpers.arrayElement(recipients);
    const actor = faker.helpers.arrayElement(actors);
    deliveryCount += 1;
    const mailroomId = deliveryCount % SECOND_MAILROOM_INTERVAL === 0 ? secondMailroomId : FIRST_MAILROOM_ID;
    const item = buildParcel(faker, organisation, recipient, {mailroomId, createdBy: actor.id, receivedAt});
    const addressee = outcome === 'unmatched' ? {recipientNameRaw: faker.person.fullName()} : {};
    const pickupAt = receivedAt + faker.number.int({min: 1, max: 8}) ** 2 * HOUR_MS;
    return {item: {...item, ...addressee, photoKey: item.id}, recipient, actor, outcome, pickupAt};
  }

  const history = Array.from({length: dayCount}, (_, daysAgo) => {
    const dayEnd = now - daysAgo * DAY_MS - HOUR_MS;
    const isWeekend = [0, 6].includes(new Date(dayEnd).getDay());
    const parcelCount = faker.number.int(isWeekend ? {min: 3, max: 6} : {min: 8, max: 16});
    return Array.from({length: parcelCount}, () => planDelivery('collected', dayEnd - faker.number.int(5 * HOUR_MS)));
  });
  return [
    ...history.flat(),
    ...OPEN_DELIVERIES.map(([outcome, ageHours]) => planDelivery(outcome, now - ageHours * HOUR_MS)),
  ];
}

/** Numbers the parcels that will stay open. */
async function addPackageNumbers(dependencies: Dependencies, {organisation}: HistoryOptions, deliveries: Delivery[]) {
  const isOpen = ({outcome, pickupAt}: Delivery) => outcome !== 'collected' || pickupAt >= dependencies.getTime();
  const numbers = await dependencies.database.firestore.runTransaction(transaction =>
    allocateNumbers(dependencies, transaction, organisation.id, deliveries.filter(isOpen).length, IN_USE),
  );
  return deliveries.map(delivery =>
    isOpen(delivery) ? {...delivery, item: {...delivery.item, packageNumber: numbers.shift() ?? null}} : delivery,
  );
}

function writeDelivery(dependencies: Dependencies, transaction: Transaction, delivery: Delivery, index: number): void {
  const {database, getTime} = dependencies;
  const {recipient, actor, outcome, pickupAt} = delivery;
  const {id: itemId, orgId, receivedAt} = delivery.item;
  let {item} = delivery;
  const applyAt = (time: number, ...changes: ItemChange[]) => {
    item = writeItemChanges({...dependencies, getTime: () => time}, transaction, item, ...changes);
  };

  applyAt(receivedAt, {kind: 'scanned', actor}, {kind: 'label_read', actor: SYSTEM_ACTOR});
  if (outcome === 'unmatched') return;
  applyAt(receivedAt + 1, {
    kind: 'set_recipient',
    actor: SYSTEM_ACTOR,
    fields: {recipientId: recipient.id, matchConfidence: 1},
    parameters: {personName: recipient.name},
  });
  if (outcome === 'matched') return;
  applyAt(receivedAt + 10 * MINUTE_MS, {kind: 'notify', actor});

  if (outcome === 'held')
    applyAt(receivedAt + HOUR_MS, {kind: 'hold', actor, fields: {holdUntil: getTime() + 8 * DAY_MS}});
  if (outcome === 'requested') {
    const type = requestTypeSchema.options[index % requestTypeSchema.options.length] ?? 'hold';
    const forwardAddress = type === 'forward' ? '18 Linden Row, Portland OR 97205' : null;
    const request = buildActionRequest({
      id: itemId,
      orgId,
      itemId,
      mailroomId: item.mailroomId,
      recipientId: recipient.id,
      type,
      forwardAddress,
      createdAt: receivedAt + HOUR_MS,
    });
    transaction.set(database.actionRequests.doc(request.id), request);
    applyAt(request.createdAt, {kind: 'request_opened', actor: recipient, fields: {openRequestId: request.id}});
  }
  if (outcome === 'collected' && pickupAt < getTime()) {
    transaction.set(database.pickupProofs.doc(itemId), {
      id: itemId,
      orgId,
      itemIds: [itemId],
      collectedById: recipient.id,
      collectedByName: recipient.name,
      method: index % 4 === 0 ? 'attestation' : 'code',
      evidenceKey: null,
      staffId: actor.id,
      staffName: actor.name,
      at: pickupAt,
    });
    applyAt(pickupAt, {
      kind: 'pick_up',
      actor,
      fields: {pickupProofId: itemId},
      parameters: {personName: recipient.name},
    });
  }
}

async function storeLabelPhoto({mediaStore}: Dependencies, item: Item): Promise<void> {
  const photo = await renderLabelPhoto({
    carrier: item.carrier ?? '',
    trackingNumber: item.trackingNumber ?? '',
    senderLines: [item.senderName ?? '', ...(item.senderAddress ?? '').split(', ')],
    addresseeLines: [item.recipientNameRaw ?? '', `1450 Harlow Ave #${item.unitRaw}`, 'Columbus OH 43201'],
  });
  const {media, thumbnail} = await prepareUpload(photo);
  await mediaStore.putMedia(item.orgId, item.id, media, thumbnail);
}

/** Stores `dayCount` days of parcels, each with its photo and its events. Returns how many. */
export async function seedHistory(dependencies: Dependencies, options: HistoryOptions): Promise<number> {
  const deliveries = await addPackageNumbers(dependencies, options, planDeliveries(options, dependencies.getTime()));
  const seedDelivery = async (delivery: Delivery, index: number) => {
    await storeLabelPhoto(dependencies, delivery.item);
    await dependencies.database.firestore.runTransaction(async transaction =>
      writeDelivery(dependencies, transaction, delivery, index),
    );
  };
  await pMap(deliveries, seedDelivery, {concurrency: 8});
  return deliveries.length;
}
