import {formatItemCount} from '@postnook/domain/notifications/template';
import {findAnnouncedItems} from '../items/waitingItems';
import {listCollectionPoints} from '../mail/collectionPoints';
import {CollectionPoints} from '../mail/components/CollectionPoints';
import {Footnote, Paragraph, PrimaryButton, TextLink, Title} from '../mail/components/elements';
import {draftConfirmationEmail} from '../mail/confirmationTemplate';
import {getRecipient, type Draft, type DraftContext} from '../mail/draft';
import {formatDate, formatGreeting} from '../mail/format';
import {createPageUrl} from '../shared/pageLinks';

export async function draftAwayConfirmationEmail(
  context: DraftContext,
  {recipientId, awayUntil}: {recipientId: string; awayUntil: number | null},
): Promise<Draft> {
  const endDate = awayUntil && formatDate(awayUntil, context.organisation.timeZone);
  return draftConfirmationEmail(context, await getRecipient(context, recipientId), {
    target: {page: 'confirm_away', awayUntil},
    subject: endDate ? 'Confirm that you’re away' : 'Confirm that you’re back',
    change: endDate ? `hold your packages until ${endDate}` : 'stop holding your packages',
  });
}

export async function draftAwaySetEmail(
  context: DraftContext,
  {recipientId, awayUntil}: {recipientId: string; awayUntil: number},
): Promise<Draft | null> {
  const {dependencies, organisation} = context;
  const recipient = await getRecipient(context, recipientId);
  if (recipient.awayUntil !== awayUntil || recipient.archived) return null;

  const items = await findAnnouncedItems(dependencies.database, organisation.id, recipientId);
  const perishableItems = items.filter(item => item.perishable && !item.isMissing);
  const endDate = formatDate(awayUntil, organisation.timeZone);
  const greeting = formatGreeting(recipient, `we’ll hold your packages, and any new ones, until ${endDate}.`);
  return {
    to: recipient,
    subject: `We’re holding your packages until ${endDate}`,
    preview: greeting,
    body: (
      <>
        <Title>Your packages are on hold</Title>
        <Paragraph>{greeting}</Paragraph>
        {perishableItems.length > 0 ? (
          <>
            <Paragraph>
              {`You have ${formatItemCount(perishableItems, 'perishable')} that we can’t hold. Please tell us what to do, or have someone collect for you.`}
            </Paragraph>
            <CollectionPoints points={listCollectionPoints(organisation, perishableItems)} />
            <PrimaryButton href={await createPageUrl(dependencies, recipient, {page: 'items'})}>
              See what’s waiting
            </PrimaryButton>
          </>
        ) : (
          <Paragraph>We can’t hold anything perishable, and will tell you if something like that arrives.</Paragraph>
        )}
        <Footnote>
          {'Plans changed? '}
          <TextLink href={await createPageUrl(dependencies, recipient, {page: 'away'})}>Change your away date</TextLink>
        </Footnote>
      </>
    ),
  };
}
