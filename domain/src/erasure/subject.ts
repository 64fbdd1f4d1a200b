import {difference, uniq} from 'es-toolkit/array';
import {z} from 'zod';
import type {Item} from '../items/item';
import {AUTO_MATCH_THRESHOLD} from '../matching/scoreRecipient';
import type {PickupProof} from '../pickups/pickupProof';
import {getDisplayName} from '../recipients/displayName';
import {areNamesEqual} from '../recipients/household';
import type {Recipient} from '../recipients/recipient';
import {splitWords} from '../text/normalize';

/** A shorter ID could be any number in a note. */
const MIN_CONTACT_LENGTH = 6;

/** Everything by which a document can refer to one person. */
export const subjectSchema = z.object({
  /** Their record, those that were merged into it, and their guests'. */
  recordIds: z.array(z.string()),
  names: z.array(z.string()),
  /** E-mail addresses, phone numbers and IDs. */
  contacts: z.array(z.string()),
  /** Set for a member of a household who is erased alone. Their items are assigned to this recipient. */
  householdId: z.string().optional(),
});

export type Subject = z.infer<typeof subjectSchema>;

function listNames(recipient: Recipient): string[] {
  return [recipient.name, getDisplayName(recipient), ...recipient.aliases, ...recipient.householdNames];
}

function listContacts({email, phone, externalId}: Recipient): string[] {
  return [email, phone, externalId].filter(contact => contact !== null);
}

export function buildSubject(records: Recipient[]): Subject {
  return {
    recordIds: records.map(record => record.id),
    names: uniq(records.flatMap(listNames)),
    contacts: uniq(records.flatMap(listContacts).filter(contact => contact.length >= MIN_CONTACT_LENGTH)),
  };
}

export function isInitial(word: string): boolean {
  return /^[a-z]$/.test(word);
}

/** Returns the words of `name` without its initials, sorted, so that "RUIZ, ANA M" equals "Ana Ruiz". */
export function getNameWords(name: string): string[] {
  return splitWords(name)
    .filter(word => !isInitial(word))
    .sort();
}

export function hasSubjectName({names}: Subject, text: string | null | undefined): boolean {
  if (!text) return false;
  const words = getNameWords(text);
  const hasSameWords = (name: string) => words.length > 1 && getNameWords(name).join() === words.join();
  return names.some(name => areNamesEqual(name, text) || hasSameWords(name));
}

/** Returns `subject` without the contacts and names that `other` also has, whole or as part of a longer name. */
export function excludeShared(subject: Subject, other: Recipient | undefined): Subject {
  if (!other || subject.recordIds.includes(other.id)) return subject;
  const otherNames = [...listNames(other), other.businessName ?? ''];
  const isShared = (name: string) =>
    otherNames.some(otherName => getNameWords(name).every(word => getNameWords(otherName).includes(word)));
  return {
    ...subject,
    names: subject.names.filter(name => !isShared(name)),
    contacts: difference(subject.contacts, listContacts(other)),
  };
}

/** Returns `subject` without its names of one Latin word, because "Chase" or "Ross" is also a sender's name. */
export function excludeSingleWordNames(subject: Subject): Subject {
  return {...subject, names: subject.names.filter(name => !/^[a-z]+$/.test(splitWords(name).join(' ')))};
}

/** Returns the item's recipient, or else those whom its label matches best. Namesakes match equally. */
export function listAddresseeIds({recipientId, suggestions}: Item): string[] {
  if (recipientId) return [recipientId];
  const minScore = Math.max(AUTO_MATCH_THRESHOLD, ...suggestions.map(({score}) => score));
  return suggestions.filter(({score}) => score >= minScore).map(suggestion => suggestion.recipientId);
}

/** Returns whether `item` is assigned to the subject, or is assigned to nobody and its label names them. */
export function isAddressedTo(item: Item, subject: Subject): boolean {
  if (item.recipientId === subject.householdId) return hasSubjectName(subject, item.householdName);
  const addresseeIds = listAddresseeIds(item);
  if (addresseeIds.length > 0) return addresseeIds.some(id => subject.recordIds.includes(id));
  return hasSubjectName(subject, item.direction === 'inbound' ? item.recipientNameRaw : item.senderName);
}

/** Returns false also for an unmatched item that could be a namesake's, which an export must not disclose. */
export function isAddressedOnlyTo(item: Item, subject: Subject): boolean {
  return isAddressedTo(item, subject) && listAddresseeIds(item).every(id => subject.recordIds.includes(id));
}

/** An admin confirms an erasure by typing either name, in any case and with or without accents. */
export function isNameConfirmed(recipient: Recipient, typedName: string): boolean {
  return (
    typedName.trim() !== '' && [recipient.name, getDisplayName(recipient)].some(name => areNamesEqual(name, typedName))
  );
}

/** A proof by a member of a household has their name, and the id of their recipient. */
export function isCollectedBy({collectedById, collectedByName}: PickupProof, subject: Subject): boolean {
  if (collectedById === subject.householdId) return subject.names.some(name => areNamesEqual(name, collectedByName));
  return subject.recordIds.includes(collectedById ?? '');
}
