import type {Item} from '@postnook/domain/items/item';
import type {Organisation} from '@postnook/domain/organisations/organisation';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import type {Attachment} from 'nodemailer';
import type {ReactNode} from 'react';
import {getOwnedDocument} from '../../shared/database';
import type {Dependencies} from '../../shared/dependencies';

/** What a template contributes to an e-mail. `composeMessage` adds the layout and the headers. */
export interface Draft {
  to: {name: string; email: string};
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

export interface DraftContext {
  dependencies: Dependencies;
  organisation: Organisation;
  /** The open items that the e-mail is about. */
  items: Item[];
}

export async function getRecipient({dependencies, organisation}: DraftContext, id: string): Promise<Recipient> {
  return getOwnedDocument(await dependencies.database.recipients.doc(id).get(), organisation.id);
}
