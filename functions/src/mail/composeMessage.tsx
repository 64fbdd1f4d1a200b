import type {Item} from '@postnook/domain/items/item';
import type {Organisation} from '@postnook/domain/organisations/organisation';
import type {SendMailOptions} from 'nodemailer';
import {render, toPlainText} from 'react-email';
import {computeHmac} from '../shared/codes';
import type {Config} from '../shared/config';
import type {Dependencies} from '../shared/dependencies';
import type {EmailContent} from './emailContent';
import type {OutboxEntry} from './outboxEntry';
import {draftInvitationEmail, draftSignInCodeEmail} from './templates/accountEmails';
import {draftBrandingTestEmail} from './templates/brandingTestEmail';
import {draftCollectionEmail} from './templates/collectionEmails';
import {Layout} from './templates/components/Layout';
import {POSTNOOK_COLOR} from './templates/components/theme';
import type {Draft} from './templates/draft';
import {createLogo} from './templates/images';
import {draftOutboundSentEmail} from './templates/outboundSentEmail';
import {draftPickupPersonChangedEmail, draftPickupPersonConfirmationEmail} from './templates/pickupPersonEmails';
import {draftPickupReceiptEmail} from './templates/pickupReceiptEmail';
import {draftRequestResolvedEmail} from './templates/requestResolvedEmail';
import {draftSupportRequestEmail} from './templates/supportRequestEmail';

type Sender = Pick<Organisation, 'name' | 'senderName' | 'replyToEmail' | 'brandColor' | 'logoUrl'>;

/** Drafts the e-mail from the current documents. Returns `null` when nothing is left to send. */
export function draftEmail(
  dependencies: Dependencies,
  organisation: Organisation | null,
  items: Item[],
  content: EmailContent,
): Promise<Draft | null> {
  if (content.kind === 'sign_in_code') return draftSignInCodeEmail(dependencies, content);
  if (content.kind === 'support_request') return draftSupportRequestEmail(dependencies, organisation, content);
  if (!organisation) throw new Error(`An e-mail of kind ${content.kind} requires orgId`);

  const context = {dependencies, organisation, items};
  switch (content.kind) {
    case 'arrival':
    case 'reminder':
    case 'new_code':
      return draftCollectionEmail(context, content);
    case 'request_resolved':
      return draftRequestResolvedEmail(context, content);
    case 'pickup_receipt':
      return draftPickupReceiptEmail(context, content);
    case 'outbound_sent':
      return draftOutboundSentEmail(context, content);
    case 'pickup_person_confirmation':
      return draftPickupPersonConfirmationEmail(context, content);
    case 'pickup_person_changed':
      return draftPickupPersonChangedEmail(context, content);
    case 'invitation':
      return draftInvitationEmail(context, content);
    case 'branding_test':
      return draftBrandingTestEmail(context, content);
  }
}

/** Sign-in codes and support requests come from Postnook, and every other e-mail from the organisation. */
function getSender({supportEmail}: Config, organisation: Organisation | null, {kind}: EmailContent): Sender {
  if (organisation && kind !== 'sign_in_code' && kind !== 'support_request') return organisation;
  return {
    name: 'Postnook',
    senderName: 'Postnook',
    replyToEmail: supportEmail,
    brandColor: POSTNOOK_COLOR,
    logoUrl: null,
  };
}

/** The same for every attempt, so that a mailbox can drop the repeat that follows a lost SMTP reply. */
function getMessageId(config: Config, emailId: string): string {
  const domain = config.mailFromAddress.split('@').at(-1);
  return `<${computeHmac(config, 'message-id', emailId).slice(0, 32)}@${domain}>`;
}

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ');
}

/** Renders `draft` in the sender's layout, and adds the headers. */
export async function composeMessage(
  config: Config,
  organisation: Organisation | null,
  {id, content}: OutboxEntry,
  draft: Draft,
): Promise<SendMailOptions> {
  const sender = getSender(config, organisation, content);
  const logo = sender.logoUrl ? await createLogo(sender.logoUrl) : null;
  const html = await render(
    <Layout name={sender.name} brandColor={sender.brandColor} logo={logo} preview={draft.preview}>
      {draft.body}
    </Layout>,
  );

  return {
    messageId: getMessageId(config, id),
    from: {name: collapseWhitespace(sender.senderName), address: config.mailFromAddress},
    to: {name: collapseWhitespace(draft.to.name), address: draft.to.email},
    replyTo: draft.replyTo ?? sender.replyToEmail,
    subject: collapseWhitespace(draft.subject),
    // RFC 3834: keeps out-of-office replies away from the mailroom's inbox.
    headers: {'Auto-Submitted': 'auto-generated'},
    html,
    text: toPlainText(html),
    attachments: [logo?.image, ...(draft.attachments ?? [])].flatMap(attachment => attachment ?? []),
  };
}
