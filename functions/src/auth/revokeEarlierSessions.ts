import {revokeEarlierSessionsCallable} from '@postnook/domain/auth/callables';
import {HOUR_MS} from '@postnook/domain/shared/time';
import type {UserRecord} from 'firebase-admin/auth';
import type {Database} from '../shared/database';
import type {Dependencies} from '../shared/dependencies';
import {defineHandler, type ScheduledJob} from '../shared/handler';

const ID_TOKEN_LIFETIME_MS = HOUR_MS;
/** The maximum that `listUsers` accepts. */
const ACCOUNT_PAGE_SIZE = 1000;

function getRevocationTime({tokensValidAfterTime}: UserRecord): number {
  return tokensValidAfterTime ? Date.parse(tokensValidAfterTime) : 0;
}

/** A password change sets `tokensValidAfterTime`, which the rules can read only from a copy in Firestore. */
function copyRevocationTime(database: Database, account: UserRecord): Promise<void> {
  const reference = database.staffUsers.doc(account.uid);
  const sessionsValidFrom = getRevocationTime(account);
  return database.firestore.runTransaction(async transaction => {
    const staffUser = (await transaction.get(reference)).data();
    if (staffUser && staffUser.sessionsValidFrom < sessionsValidFrom)
      transaction.update(reference, {sessionsValidFrom});
  });
}

export const revokeEarlierSessions = defineHandler(revokeEarlierSessionsCallable, async ({auth, database}, caller) => {
  await copyRevocationTime(database, await auth.getUser(caller.id));
  return {};
});

/**
 * Covers a password change after which no phone called `revokeEarlierSessions`, for which Authentication has no trigger.
 * It skips revocations older than `ID_TOKEN_LIFETIME_MS`, whose tokens have expired.
 */
async function copyRecentRevocations({auth, database, getTime}: Dependencies): Promise<void> {
  const cutoff = getTime() - ID_TOKEN_LIFETIME_MS;
  let pageToken: string | undefined;
  do {
    const page = await auth.listUsers(ACCOUNT_PAGE_SIZE, pageToken);
    const revokedAccounts = page.users.filter(account => getRevocationTime(account) > cutoff);
    for (const account of revokedAccounts) await copyRevocationTime(database, account);
    pageToken = page.pageToken;
  } while (pageToken);
}

export const copyRecentRevocationsJob: ScheduledJob = {
  name: 'copyRecentRevocations',
  intervalMinutes: 1,
  run: copyRecentRevocations,
};
