import {getFirstName} from '@postnook/domain/text/firstName';
import {Caption, DetailsPanel, Paragraph, Title} from '../mail/components/elements';
import type {Draft, DraftContext} from '../mail/draft';
import {findOwnedDocument} from '../shared/database';

/** Carries no code, because a sign-in code would expire before most invitations are read. */
export async function draftInvitationEmail(
  {dependencies, organisation}: DraftContext,
  {staffId}: {staffId: string},
): Promise<Draft | null> {
  const snapshot = await dependencies.database.staffUsers.doc(staffId).get();
  const invitee = findOwnedDocument(snapshot, organisation.id);
  if (!invitee?.active) return null;

  const {displayName, email, role} = invitee;
  const subject = `Join ${organisation.name} on Postnook`;
  const roleName = role === 'admin' ? 'an admin' : 'a staff member';
  const greeting = `Hi ${getFirstName(displayName)}, you have been added as ${roleName}. Postnook is the app that the desk uses to log packages and hand them over.`;
  return {
    to: {name: displayName, email},
    subject,
    preview: greeting,
    body: (
      <>
        <Title>{subject}</Title>
        <Paragraph>{greeting}</Paragraph>
        <DetailsPanel
          details={[
            ['Step 1', 'Open Postnook on your phone'],
            ['Step 2', `Choose “E-mail me a code” and enter ${email}`],
            ['Step 3', 'Enter the code, then set a password'],
          ]}
        />
        <Caption>Don’t have the app yet? Reply to this e-mail to ask the desk for it.</Caption>
      </>
    ),
  };
}
