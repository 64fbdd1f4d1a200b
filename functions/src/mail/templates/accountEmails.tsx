import {SIGN_IN_CODE_LIFETIME_MS} from '@postnook/domain/auth/credentials';
import {getFirstName} from '@postnook/domain/notifications/template';
import {MINUTE_MS} from '@postnook/domain/shared/time';
import {Text} from 'react-email';
import {issueSignInCode} from '../../auth/signInCodes';
import {getOwnedDocument} from '../../shared/database';
import type {Dependencies} from '../../shared/dependencies';
import type {EmailContentOf} from '../emailContent';
import {Caption, DetailsPanel, Panel, Paragraph, Title} from './components/elements';
import {TEXT_STYLES} from './components/theme';
import type {Draft, DraftContext} from './draft';
import {formatCode} from './format';

/** Carries no code, because a sign-in code would expire before most invitations are read. */
export async function draftInvitationEmail(
  {dependencies, organisation}: DraftContext,
  {staffId}: EmailContentOf<'invitation'>,
): Promise<Draft | null> {
  const snapshot = await dependencies.database.staffUsers.doc(staffId).get();
  const {displayName, email, role, active} = getOwnedDocument(snapshot, organisation.id);
  if (!active) return null;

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

async function findSignInAddressee({database, auth}: Dependencies, uid: string): Promise<Draft['to'] | null> {
  const staffUser = (await database.staffUsers.doc(uid).get()).data();
  if (staffUser) return staffUser.active ? {name: staffUser.displayName, email: staffUser.email} : null;
  // A support account has no staff document.
  const {email} = await auth.getUser(uid);
  return email ? {name: '', email} : null;
}

export async function draftSignInCodeEmail(
  dependencies: Dependencies,
  {uid}: EmailContentOf<'sign_in_code'>,
): Promise<Draft | null> {
  const to = await findSignInAddressee(dependencies, uid);
  if (!to) return null;

  const {code, revokeCode} = await issueSignInCode(dependencies, uid);
  const subject = 'Your Postnook sign-in code';
  const instruction = `Enter this code in the app within ${SIGN_IN_CODE_LIFETIME_MS / MINUTE_MS} minutes.`;
  return {
    to,
    subject,
    preview: instruction,
    revokeCode,
    body: (
      <>
        <Title>{subject}</Title>
        <Paragraph>{instruction}</Paragraph>
        <Panel>
          <Text style={{...TEXT_STYLES.code, margin: '8px 0', textAlign: 'center'}}>{formatCode(code)}</Text>
        </Panel>
        <Caption>Don’t share it with anyone. If you did not ask for a code, you can ignore this e-mail.</Caption>
      </>
    ),
  };
}
