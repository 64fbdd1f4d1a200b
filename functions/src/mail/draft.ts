import type {Organisation} from '@postnook/domain/organisations/organisation';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import type {Attachment} from 'nodemailer';
import type {ReactNode} from 'react';
import {getOwnedDocument} from '../shared/database';
import type {Dependencies} from '../shared/dependencies';

/** What a template contributes to an e-mail. `composeMessage` adds the layout and the headers. */
export interface Draft {
  /** A draft for a recipient who has no address is not sent. */
  to: {
    /** Present for a recipient. */
    id?: string;
    name: string;
    email: string | null;
  };
  subject: string;
  /** The line that an inbox shows after the subject. */
  preview: string;
  body: ReactNode;
  attachments?: (Attachment | null)[];
  /** Replaces the mailroom's address. */
  replyTo?: string;
  /** Present when the e-mail carries a code. */
  revokeCode?: () => Promise<void>;
}

export type AddressedDraft = Draft & {to: {email: string}};

export function hasAddress(draft: Draft): draft is AddressedDraft {
  return draft.to.email !== null;
}

/** Sign-in codes and support requests come from Postnook, and every other e-mail from the organisation. */
export type Sender = Organisation | 'postnook';

export interface PostnookDraftContext {
  dependencies: Dependencies;
  /** The outbox entry. Every attempt at one e-mail has the same `id` and `createdAt`. */
  entry: {id: string; orgId: string | null; createdAt: number};
}

export interface DraftContext extends PostnookDraftContext {
  organisation: Organisation;
}

export async function getRecipient({dependencies, organisation}: DraftContext, id: string): Promise<Recipient> {
  return getOwnedDocument(await dependencies.database.recipients.doc(id).get(), organisation.id);
}
