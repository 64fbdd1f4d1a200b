import type {Item} from '../items/item';
import type {EventParameters, ItemEvent} from '../items/itemEvent';
import type {PickupProof} from '../pickups/pickupProof';
import type {Recipient} from '../recipients/recipient';
import type {ActionRequest} from '../requests/actionRequest';

/**
 * What a person's erasure and export do with a field. A field that is not kept is reset to its default, and is in the
 * export under `label`, unless that is `null`. A `media` field holds the keys of images, which are deleted too.
 */
export type FieldRule = {kind: 'kept'} | {kind: 'value' | 'time' | 'media'; label: string | null};

/** A new field does not compile until it has a rule. */
export type FieldRules<Document> = Record<keyof Document, FieldRule>;

/** For an id, a count, a status or a staff member's name, which identifies no recipient. */
const KEPT: FieldRule = {kind: 'kept'};
const eraseValue = (label: string | null): FieldRule => ({kind: 'value', label});
const eraseTime = (label: string): FieldRule => ({kind: 'time', label});
const eraseMedia = (label: string): FieldRule => ({kind: 'media', label});

export const RECIPIENT_RULES: FieldRules<Recipient> = {
  id: KEPT,
  orgId: KEPT,
  name: eraseValue('Name'),
  preferredName: eraseValue('Preferred name'),
  aliases: eraseValue('Other names'),
  householdNames: eraseValue('Household'),
  email: eraseValue('E-mail'),
  phone: eraseValue('Phone'),
  externalId: eraseValue('ID'),
  building: eraseValue('Building'),
  unit: eraseValue('Unit'),
  // A business's monthly report still counts their mail.
  businessName: KEPT,
  isMailContact: eraseValue('Mail contact of the business'),
  deskNote: eraseValue('Desk note'),
  designatedPickupId: eraseValue(null),
  designatedBy: KEPT,
  archived: eraseValue('Moved out'),
  forwardAddress: eraseValue('Forwarding address'),
  awayUntil: eraseTime('Away until'),
  awaySetBy: KEPT,
  isGuest: KEPT,
  guestUntil: eraseTime('May collect until'),
  hostId: KEPT,
  mergedIntoId: KEPT,
  isMergePending: KEPT,
  erasedAt: KEPT,
  isErasurePending: KEPT,
  updatedAt: KEPT,
};

export const ITEM_RULES: FieldRules<Item> = {
  id: KEPT,
  orgId: KEPT,
  direction: KEPT,
  status: KEPT,
  photoKey: eraseMedia('Label'),
  photoFraming: eraseValue(null),
  carrier: KEPT,
  trackingNumber: eraseValue('Tracking number'),
  retailer: eraseValue('Retailer'),
  senderName: eraseValue('Sender'),
  senderAddress: eraseValue('Sender’s address'),
  recipientNameRaw: eraseValue('Name on label'),
  unitRaw: eraseValue('Unit on label'),
  businessNameRaw: eraseValue('Business on label'),
  destinationAddress: eraseValue('Sent to'),
  fieldConfidence: eraseValue(null),
  // The export has the label's photo and its fields, from which these derive.
  nameSpans: eraseValue(null),
  extractionStatus: KEPT,
  recipientId: KEPT,
  householdName: eraseValue('Household member'),
  isInPerson: KEPT,
  matchConfidence: KEPT,
  suggestions: eraseValue(null),
  matchDoubt: KEPT,
  recipientVersion: KEPT,
  packageNumber: KEPT,
  replacedPackageNumber: KEPT,
  mailroomId: KEPT,
  location: KEPT,
  transfer: KEPT,
  shelfVersion: KEPT,
  isMissing: KEPT,
  notes: eraseValue('Notes'),
  perishable: KEPT,
  isLetter: KEPT,
  isDamaged: KEPT,
  damageNote: eraseValue('Damage'),
  damagePhotoKeys: eraseMedia('Damage'),
  batchId: KEPT,
  inReview: KEPT,
  mayHaveDuplicate: KEPT,
  keptTrackingNumber: eraseValue(null),
  previousItemId: KEPT,
  isRepeatArrival: KEPT,
  pendingEmailId: KEPT,
  isNotificationUnconfirmed: KEPT,
  emailFailure: eraseValue(null),
  openRequestId: KEPT,
  holdUntil: KEPT,
  forwardAddress: eraseValue('Forwarded to'),
  forwardTrackingNumber: eraseValue('New tracking number'),
  finalNotice: KEPT,
  pickupProofId: KEPT,
  pickupDurationMs: KEPT,
  isErased: KEPT,
  createdBy: KEPT,
  receivedAt: KEPT,
  notifiedAt: KEPT,
  remindedAt: KEPT,
  closedAt: KEPT,
  closedByName: KEPT,
};

export const EVENT_RULES: FieldRules<ItemEvent> = {
  id: KEPT,
  orgId: KEPT,
  itemId: KEPT,
  kind: KEPT,
  actorId: KEPT,
  // `eraseEvent` replaces the name of an actor who is the person, and applies EVENT_PARAMETER_RULES.
  actorName: KEPT,
  parameters: KEPT,
  at: KEPT,
  sequence: KEPT,
};

export const EVENT_PARAMETER_RULES: FieldRules<EventParameters> = {
  personName: eraseValue('Person'),
  mailroomName: KEPT,
  location: KEPT,
  forwardAddress: eraseValue('Forwarded to'),
  holdDate: KEPT,
  finalDate: KEPT,
  requestType: KEPT,
  pageCount: KEPT,
  reason: eraseValue('Reason'),
  serverReply: eraseValue('Mail server’s reply'),
};

export const REQUEST_RULES: FieldRules<ActionRequest> = {
  id: KEPT,
  orgId: KEPT,
  mailroomId: KEPT,
  itemId: KEPT,
  recipientId: KEPT,
  type: KEPT,
  forwardAddress: eraseValue('Forward to'),
  holdUntil: eraseTime('Hold until'),
  status: KEPT,
  reason: eraseValue('Reason'),
  resultPhotoKeys: eraseMedia('Scanned page'),
  pageCount: KEPT,
  forwardTrackingNumber: eraseValue('New tracking number'),
  createdAt: KEPT,
  resolvedAt: KEPT,
  resolvedByName: KEPT,
};

export const PROOF_RULES: FieldRules<PickupProof> = {
  id: KEPT,
  orgId: KEPT,
  itemIds: KEPT,
  collectedById: KEPT,
  collectedByName: eraseValue('Collected by'),
  staffName: KEPT,
  method: KEPT,
  evidenceKey: eraseMedia('Proof of pickup'),
  staffId: KEPT,
  at: KEPT,
};

/** Returns the names of the fields that are not kept. */
export function listPersonalFields<Document>(rules: FieldRules<Document>): (keyof Document & string)[] {
  return (Object.keys(rules) as (keyof Document & string)[]).filter(name => rules[name].kind !== 'kept');
}

/** Returns the key of each image that `document` refers to, with its field's label. */
export function listMedia<Document>(document: Document, rules: FieldRules<Document>) {
  return listPersonalFields(rules).flatMap(name => {
    const rule: FieldRule = rules[name];
    const keys = [document[name]].flat().filter(key => typeof key === 'string') as string[];
    return rule.kind === 'media' ? keys.map(key => ({key, label: rule.label})) : [];
  });
}
