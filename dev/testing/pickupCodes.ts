import {randomUUID} from 'node:crypto';
import type {BackendControls} from './backendControls';

/** Returns the six digits that the text part of `email` prints as "482 913". */
export function parsePickupCode(email: {text?: string} | undefined): string {
  const match = email?.text?.match(/\b(\d{3}) (\d{3})\b/);
  if (!match) throw new Error('The e-mail is missing or holds no pickup code');
  return `${match[1]}${match[2]}`;
}

type Mailroom = Pick<BackendControls, 'callAs' | 'getEmails'> & {staff: {id: string}};

/** Mails a code to a recipient who has an item awaiting pickup, and reads it from their inbox. */
export async function requestPickupCode(mailroom: Mailroom, recipientId: string): Promise<string> {
  await mailroom.callAs(mailroom.staff.id, 'sendPickupCode', {emailId: randomUUID(), recipientId});
  return parsePickupCode((await mailroom.getEmails()).at(-1));
}
