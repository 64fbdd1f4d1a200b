import {z} from 'zod';
import {AppError} from '../shared/errors';
import {idSchema} from '../shared/fields';

/** The id of every organisation's first mailroom, so a mailroom's id is unique only within its organisation. */
export const FIRST_MAILROOM_ID = 'main';

/** The mailroom of a request or a queued photo. One from before there were several names none. */
export const mailroomIdSchema = idSchema.default(FIRST_MAILROOM_ID);

export const mailroomSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** Where recipients find it, as free text. */
  directions: z.string().nullable(),
  /** When recipients can collect, as free text. */
  openingHours: z.string().nullable(),
  shelves: z.array(z.string()),
  /** A closed mailroom has no open items. It stays in the list, because its closed items name it. */
  isClosed: z.boolean(),
});

export type Mailroom = z.infer<typeof mailroomSchema>;

interface MailroomOwner {
  mailrooms: Mailroom[];
}

export function buildMailroom(input: Partial<Mailroom> = {}): Mailroom {
  return {
    id: FIRST_MAILROOM_ID,
    name: 'Main mailroom',
    directions: null,
    openingHours: null,
    shelves: [],
    isClosed: false,
    ...input,
  };
}

export function findMailroom({mailrooms}: MailroomOwner, mailroomId: string): Mailroom | undefined {
  return mailrooms.find(({id}) => id === mailroomId);
}

/** Returns the mailroom, open or closed. Throws `not_found` when the organisation has none with `mailroomId`. */
export function getMailroom(organisation: MailroomOwner, mailroomId: string): Mailroom {
  const mailroom = findMailroom(organisation, mailroomId);
  if (!mailroom) throw new AppError('not_found', `Mailroom ${mailroomId} does not exist in the organisation`);
  return mailroom;
}

/** Never empty, because the last open mailroom cannot be closed. */
export function listOpenMailrooms({mailrooms}: MailroomOwner): Mailroom[] {
  return mailrooms.filter(({isClosed}) => !isClosed);
}

/** While this is false, no picker appears and no list is filtered by mailroom. */
export function hasSeveralMailrooms(organisation: MailroomOwner): boolean {
  return listOpenMailrooms(organisation).length > 1;
}

/**
 * Returns the mailroom of a phone whose staff chose `chosenId`: the first open one while there is no choice to make or
 * none was made. A closed one stays current until they choose again, so that a scan in progress stays where it is.
 */
export function resolveMailroom(organisation: MailroomOwner, chosenId: string | undefined): Mailroom {
  const chosen = chosenId && hasSeveralMailrooms(organisation) ? findMailroom(organisation, chosenId) : undefined;
  const mailroom = chosen ?? listOpenMailrooms(organisation)[0];
  if (!mailroom) throw new Error('The organisation has no open mailroom');
  return mailroom;
}

export function isMailroomChoiceNeeded(organisation: MailroomOwner, chosenId: string | undefined): boolean {
  return hasSeveralMailrooms(organisation) && !listOpenMailrooms(organisation).some(({id}) => id === chosenId);
}

/** Returns the organisation's list with `fields` applied to the mailroom `mailroomId`. Throws as `getMailroom` does. */
export function applyMailroomFields(
  organisation: MailroomOwner,
  mailroomId: string,
  fields: Partial<Omit<Mailroom, 'id'>>,
): Mailroom[] {
  const target = getMailroom(organisation, mailroomId);
  return organisation.mailrooms.map(mailroom => (mailroom === target ? {...mailroom, ...fields} : mailroom));
}
