import type {Organisation} from '@postnook/domain/organisations/organisation';
import type {SendMailOptions} from 'nodemailer';
import {render, toPlainText} from 'react-email';
import {computeHmac} from '../shared/codes';
import type {Config} from '../shared/config';
import {Layout} from './components/Layout';
import {POSTNOOK_COLOR} from './components/theme';
import type {AddressedDraft, Sender} from './draft';
import {createLogo} from './images';

type Branding = Pick<Organisation, 'name' | 'senderName' | 'replyToEmail' | 'brandColor' | 'logoUrl'>;

function getBranding({supportEmail}: Config, sender: Sender): Branding {
  if (sender !== 'postnook') return sender;
  return {
    name: 'Postnook',
    senderName: 'Postnook',
    replyToEmail: supportEmail,
    brandColor: POSTNOOK_COLOR,
    logoUrl: null,
  };
}

/** The same for every attempt to one address, so that a mailbox can drop the repeat that follows a lost SMTP reply. */
function getMessageId(config: Config, emailId: string, address: string): string {
  const domain = config.mailFromAddress.split('@').at(-1);
  return `<${computeHmac(config, 'message-id', emailId, address).slice(0, 32)}@${domain}>`;
}

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ');
}

/** Renders `draft` in the sender's layout, and adds the headers. */
export async function composeMessage(
  config: Config,
  emailId: string,
  sender: Sender,
  draft: AddressedDraft,
): Promise<SendMailOptions> {
  const branding = getBranding(config, sender);
  const logo = branding.logoUrl ? await createLogo(branding.logoUrl) : null;
  const html = await render(
    <Layout name={branding.name} brandColor={branding.brandColor} logo={logo} preview={draft.preview}>
      {draft.body}
    </Layout>,
  );

  return {
    messageId: getMessageId(config, emailId, draft.to.email),
    from: {name: collapseWhitespace(branding.senderName), address: config.mailFromAddress},
    to: {name: collapseWhitespace(draft.to.name), address: draft.to.email},
    replyTo: draft.replyTo ?? branding.replyToEmail,
    subject: collapseWhitespace(draft.subject),
    // RFC 3834: keeps out-of-office replies away from the mailroom's inbox.
    headers: {'Auto-Submitted': 'auto-generated'},
    html,
    text: toPlainText(html),
    attachments: [logo?.image, ...(draft.attachments ?? [])].flatMap(attachment => attachment ?? []),
  };
}
