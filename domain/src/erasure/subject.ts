import {uniq} from 'es-toolkit/array';
import {z} from 'zod';
import type {Item} from '../items/item';
import {AUTO_MATCH_THRESHOLD} from '../matching/scoreRecipient';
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
});

export type Subject = z.infer<typeof subjectSchema>;

function listNames(recipient: Recipient): string[] {
  return [recipient.name, getDisplayName(recipient), ...recipient.aliases, ...recipient.householdNames];
}

export function buildSubject(records: Recipient[]): Subject {
  const contacts = records.flatMap(({email, phone, externalId}) => [email ?? '', phone ?? '', externalId ?? '']);
  return {
    recordIds: records.map(record => record.id),
    names: uniq(records.flatMap(listNames)),
    contacts: uniq(contacts.filter(contact => contact.length >= MIN_CONTACT_LENGTH)),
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

/** Returns `subject` without the names that one of `others` also has, whole or as part of a longer one. */
export function excludeNamesakes(subject: Subject, others: Recipient[]): Subject {
  const otherNames = others.filter(({id}) => !subject.recordIds.includes(id)).flatMap(listNames);
  const isShared = (name: string) =>
    otherNames.some(otherName => getNameWords(name).every(word => getNameWords(otherName).includes(word)));
  return {...subject, names: subject.names.filter(name => !isShared(name))};
}

/** Returns whether `item` is assigned to the subject, or is assigned to nobody and its label names them. */
export function isAddressedTo(item: Item, subject: Subject): boolean {
  if (item.recipientId) return subject.recordIds.includes(item.recipientId);
  const [suggestion] = item.suggestions;
  if (suggestion && suggestion.score >= AUTO_MATCH_THRESHOLD) return subject.recordIds.includes(suggestion.recipientId);
  return hasSubjectName(subject, item.direction === 'inbound' ? item.recipientNameRaw : item.senderName);
}

/** An admin confirms an erasure by typing either name, in any case and with or without accents. */
export function isNameConfirmed(recipient: Recipient, typedName: string): boolean {
  return (
    typedName.trim() !== '' && [recipient.name, getDisplayName(recipient)].some(name => areNamesEqual(name, typedName))
  );
}
