import type {Recipient} from '@postnook/domain/recipients/recipient';
import {createPageUrl, type PageTarget} from '../shared/pageLinks';
import {Footnote, Paragraph, PrimaryButton, Title} from './components/elements';
import type {Draft, DraftContext} from './draft';
import {formatGreeting} from './format';

interface Confirmation {
  target: PageTarget;
  subject: string;
  /** Completes the sentence "you asked us to". */
  change: string;
}

/** Asks the recipient to confirm a lasting change, which anyone with a forwarded e-mail could have requested. */
export async function draftConfirmationEmail(
  {dependencies}: DraftContext,
  recipient: Recipient,
  {target, subject, change}: Confirmation,
): Promise<Draft> {
  return {
    to: recipient,
    subject,
    preview: 'Nothing changes until you confirm.',
    body: (
      <>
        <Title>{subject}</Title>
        <Paragraph>
          {formatGreeting(recipient, `you asked us to ${change}. Nothing changes until you confirm.`)}
        </Paragraph>
        <PrimaryButton href={await createPageUrl(dependencies, recipient, target)}>Review and confirm</PrimaryButton>
        <Footnote>If you did not ask for this, ignore this e-mail and do not forward it.</Footnote>
      </>
    ),
  };
}
