import {sortBy} from 'es-toolkit/array';
import {omit, pick} from 'es-toolkit/object';
import {buildItem, type Item} from '../items/item';
import {isAssignmentEvent, type ItemEvent} from '../items/itemEvent';
import {isClosedStatus} from '../items/status';
import type {PickupProof} from '../pickups/pickupProof';
import {buildRecipient, type Recipient} from '../recipients/recipient';
import {buildActionRequest, type ActionRequest} from '../requests/actionRequest';
import {
  EVENT_PARAMETER_RULES,
  ITEM_RULES,
  PROOF_RULES,
  RECIPIENT_RULES,
  REQUEST_RULES,
  listPersonalFields,
  type FieldRules,
} from './fieldRules';
import {createRedactor} from './redact';
import {excludeShared, excludeSingleWordNames, hasSubjectName, isCollectedBy, type Subject} from './subject';

// An `erase` function is for a document of the subject's own, and a `redact` function for one of someone else's.

export const ERASED_NAME = 'Erased person';

/** What a label shows of its addressee and its sender. */
const LABEL_FIELDS = [
  'photoKey',
  'photoFraming',
  'nameSpans',
  'recipientNameRaw',
  'unitRaw',
  'householdName',
  'destinationAddress',
  'senderName',
  'senderAddress',
] as const;

function resetFields<Document extends object>(document: Document, rules: FieldRules<Document>, defaults: Document) {
  return {...document, ...pick(defaults, listPersonalFields(rules))};
}

function redactFields<Document extends object>(document: Document, rules: FieldRules<Document>, subject: Subject) {
  return {...document, ...createRedactor(subject).redactValue(pick(document, listPersonalFields(rules)))};
}

function buildEmptyItem(item: Item): Item {
  return buildItem(pick(item, ['id', 'orgId', 'direction', 'createdBy', 'receivedAt']));
}

/** The record stays, because counts refer to its id and phones synchronise only changed records. */
export function eraseRecord(record: Recipient, subject: Subject, erasedAt: number): Recipient {
  const defaults = buildRecipient({...pick(record, ['id', 'orgId', 'updatedAt']), name: ERASED_NAME, email: null});
  const businessName = createRedactor(subject).redactValue(record.businessName);
  return {...resetFields(record, RECIPIENT_RULES, defaults), businessName, archived: true, erasedAt};
}

export function redactRecord(record: Recipient, subject: Subject): Recipient {
  const {designatedPickupId, deskNote} = record;
  return {
    ...record,
    designatedPickupId: subject.recordIds.includes(designatedPickupId ?? '') ? null : designatedPickupId,
    deskNote: createRedactor(excludeShared(subject, record)).redactValue(deskNote),
  };
}

export function eraseItem(item: Item): Item {
  return {...resetFields(item, ITEM_RULES, buildEmptyItem(item)), isErased: true};
}

export function redactItem(item: Item, subject: Subject): Item {
  const suggestions = item.suggestions.filter(({recipientId}) => !subject.recordIds.includes(recipientId));
  // Staff still need the label of an open item to find out whose it is.
  if (!item.recipientId && !isClosedStatus(item.status)) return {...item, suggestions};

  const searchedSubject = excludeSingleWordNames(subject);
  const isOnLabel = createRedactor(searchedSubject).isMentioned(pick(item, LABEL_FIELDS));
  const labelFields = isOnLabel ? pick(buildEmptyItem(item), LABEL_FIELDS) : {};
  return {...redactFields(item, ITEM_RULES, searchedSubject), ...labelFields, suggestions};
}

function getActorName({actorId, actorName}: ItemEvent, subject: Subject): string {
  return subject.recordIds.includes(actorId) ? ERASED_NAME : actorName;
}

export function eraseEvent(event: ItemEvent, subject: Subject): ItemEvent {
  const parameters = omit(event.parameters, listPersonalFields(EVENT_PARAMETER_RULES));
  return {...event, actorName: getActorName(event, subject), parameters};
}

/** Redacts the history of one item. `isCollector` is true when the subject collected it. */
export function redactEvents(events: ItemEvent[], subject: Subject, isCollector: boolean): ItemEvent[] {
  const namesSubject = ({kind, parameters}: ItemEvent) =>
    kind === 'pick_up' ? isCollector : hasSubjectName(subject, parameters.personName);
  // A mail server's reply can quote an earlier address, which `subject` lacks.
  const wasRecipient = events.some(event => event.kind !== 'pick_up' && namesSubject(event));

  return events.map(event => {
    const {personName, serverReply} = event.parameters;
    const parameters = redactFields(event.parameters, EVENT_PARAMETER_RULES, subject);
    if (personName) parameters.personName = namesSubject(event) ? ERASED_NAME : personName;
    if (serverReply && wasRecipient) parameters.serverReply = null;
    return {...event, actorName: getActorName(event, subject), parameters};
  });
}

export function eraseRequest(request: ActionRequest): ActionRequest {
  const defaults = buildActionRequest(pick(request, ['id', 'orgId', 'itemId', 'recipientId', 'type', 'createdAt']));
  return resetFields(request, REQUEST_RULES, defaults);
}

export function redactRequest(request: ActionRequest, subject: Subject): ActionRequest {
  if (subject.recordIds.includes(request.recipientId)) return eraseRequest(request);
  return redactFields(request, REQUEST_RULES, subject);
}

/** A collector who is someone else keeps their name. */
export function eraseProof(proof: PickupProof, subject: Subject): PickupProof {
  const collectedByName = isCollectedBy(proof, subject) ? ERASED_NAME : proof.collectedByName;
  const keptFields = pick(proof, ['id', 'orgId', 'itemIds', 'collectedById', 'staffId', 'staffName', 'method', 'at']);
  return resetFields(proof, PROOF_RULES, {...keptFields, collectedByName, evidenceKey: null});
}

/** Returns the names that an item's history gives its recipient, who may have been renamed since. */
export function listRecordedNames(item: Item, events: ItemEvent[], {recordIds, householdId}: Subject): string[] {
  // The history of a member's item can name the household's recipient, who is not erased.
  if (householdId) return [];
  const lastAssignment = sortBy(events.filter(isAssignmentEvent), ['at', 'sequence']).at(-1);
  const names = [
    item.recipientId && lastAssignment?.parameters.personName,
    item.householdName,
    ...events.map(event => recordIds.includes(event.actorId) && event.actorName),
  ];
  return names.filter((name): name is string => Boolean(name) && name !== ERASED_NAME);
}
