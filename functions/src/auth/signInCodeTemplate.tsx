import {SIGN_IN_CODE_LIFETIME_MS} from '@postnook/domain/auth/credentials';
import {MINUTE_MS} from '@postnook/domain/shared/time';
import {Text} from 'react-email';
import {Caption, Panel, Paragraph, Title} from '../mail/components/elements';
import {TEXT_STYLES} from '../mail/components/theme';
import type {Draft, PostnookDraftContext} from '../mail/draft';
import {formatCode} from '../mail/format';
import type {Dependencies} from '../shared/dependencies';
import {isSupportAccount} from './accounts';
import {issueSignInCode} from './signInCodes';

async function findSignInAddressee({database, auth}: Dependencies, uid: string): Promise<Draft['to'] | null> {
  const staffUser = (await database.staffUsers.doc(uid).get()).data();
  if (staffUser) return staffUser.active ? {name: staffUser.displayName, email: staffUser.email} : null;
  // A support account has no staff document, and neither has a withdrawn invitee.
  const account = await auth.getUser(uid);
  return isSupportAccount(account) && account.email ? {name: '', email: account.email} : null;
}

export async function draftSignInCodeEmail(
  {dependencies, entry}: PostnookDraftContext,
  {uid}: {uid: string},
): Promise<Draft | null> {
  const to = await findSignInAddressee(dependencies, uid);
  if (!to) return null;

  const issuedCode = await issueSignInCode(dependencies, uid, entry.createdAt);
  if (!issuedCode) return null;

  const {code, revokeCode} = issuedCode;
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
