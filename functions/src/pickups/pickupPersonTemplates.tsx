import type {Recipient} from '@postnook/domain/recipients/recipient';
import {Caption, Paragraph, TextLink, Title} from '../mail/components/elements';
import {draftConfirmationEmail} from '../mail/confirmationTemplate';
import {getRecipient, type Draft, type DraftContext} from '../mail/draft';
import {formatGreeting, formatUntil} from '../mail/format';
import {createPageUrl} from '../shared/pageLinks';

/** A business's packages are released to the pickup person of any of its members. */
export function describePackages(owner: string, {businessName}: Recipient): string {
  return businessName ? `${owner} packages and those of ${businessName}` : `${owner} packages`;
}

export async function draftPickupPersonConfirmationEmail(
  context: DraftContext,
  {recipientId, pickupPersonId}: {recipientId: string; pickupPersonId: string | null},
): Promise<Draft> {
  const [recipient, pickupPerson] = await Promise.all([
    getRecipient(context, recipientId),
    pickupPersonId ? getRecipient(context, pickupPersonId) : null,
  ]);
  const subject = pickupPerson ? 'Confirm your pickup person' : 'Confirm removing your pickup person';
  // The address is what the recipient typed. The name would tell them something about the roster.
  const change = pickupPerson
    ? `let ${pickupPerson.email} collect ${describePackages('your', recipient)}`
    : 'remove your pickup person';
  const target = {page: 'confirm_pickup_person', pickupPersonId} as const;
  return draftConfirmationEmail(context, recipient, {target, subject, change});
}

function getRecipientWording(
  recipient: Recipient,
  {name, guestUntil}: Recipient,
  isRemoved: boolean,
  timeZone: string,
) {
  return isRemoved
    ? {subject: `${name} is no longer your pickup person`, sentence: `${name} can no longer collect your packages.`}
    : {
        subject: `${name} is now your pickup person`,
        sentence: `${name} can now collect ${describePackages('your', recipient)}${formatUntil(guestUntil, timeZone)}. Give them the pickup code from your e-mail.`,
      };
}

function getPickupPersonWording(recipient: Recipient, isRemoved: boolean) {
  const {name} = recipient;
  return isRemoved
    ? {
        subject: `You are no longer the pickup person for ${name}`,
        sentence: `you can no longer collect packages for ${name}. There is nothing you need to do.`,
      }
    : {
        subject: `You are now the pickup person for ${name}`,
        sentence: `you can now collect ${describePackages(`${name}’s`, recipient)}. Ask them for their pickup code, or give your name at the desk.`,
      };
}

interface DesignationChange {
  addresseeId: string;
  recipientId: string;
  pickupPersonId: string;
  isRemoved: boolean;
}

export async function draftPickupPersonChangedEmail(
  context: DraftContext,
  {addresseeId, recipientId, pickupPersonId, isRemoved}: DesignationChange,
): Promise<Draft> {
  const [recipient, pickupPerson] = await Promise.all([
    getRecipient(context, recipientId),
    getRecipient(context, pickupPersonId),
  ]);
  const url = await createPageUrl(context.dependencies, recipient, {page: 'pickup_person'});
  const isToRecipient = addresseeId === recipientId;
  const addressee = isToRecipient ? recipient : pickupPerson;
  const {subject, sentence} = isToRecipient
    ? getRecipientWording(recipient, pickupPerson, isRemoved, context.organisation.timeZone)
    : getPickupPersonWording(recipient, isRemoved);
  const greeting = formatGreeting(addressee, sentence);

  return {
    to: addressee,
    subject,
    preview: greeting,
    body: (
      <>
        <Title>{subject}</Title>
        <Paragraph>{greeting}</Paragraph>
        <Caption>
          {isToRecipient ? (
            <TextLink href={url}>{isRemoved ? 'Name a pickup person' : 'Change your pickup person'}</TextLink>
          ) : (
            'Not what you expected? Reply to this e-mail to reach the desk.'
          )}
        </Caption>
      </>
    ),
  };
}
