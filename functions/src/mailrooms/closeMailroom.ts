import {closeMailroomCallable, reopenMailroomCallable} from '@postnook/domain/mailrooms/callables';
import {applyMailroomFields, listOpenMailrooms} from '@postnook/domain/mailrooms/mailroom';
import {AppError} from '@postnook/domain/shared/errors';
import {sumBy} from 'es-toolkit';
import type {Database} from '../shared/database';
import {defineHandler} from '../shared/handler';
import {buildQuery} from '../shared/query';
import {updateMailrooms} from './mailroomWriter';

function setMailroomClosed(database: Database, orgId: string, mailroomId: string, isClosed: boolean): Promise<void> {
  return updateMailrooms(database, orgId, organisation => {
    const mailrooms = applyMailroomFields(organisation, mailroomId, {isClosed});
    if (listOpenMailrooms({mailrooms}).length > 0) return mailrooms;
    throw new AppError('last_mailroom', `Mailroom ${mailroomId} is the last open one of organisation ${orgId}`);
  });
}

async function assertMailroomEmpty(database: Database, orgId: string, mailroomId: string): Promise<void> {
  const openItems = buildQuery(database.items, orgId, mailroomId).where('closedAt', '==', null);
  // An undo returns these to the mailroom.
  const sentItems = buildQuery(database.items, orgId).where('transfer.fromMailroomId', '==', mailroomId);
  const snapshots = await Promise.all([openItems.count().get(), sentItems.count().get()]);
  const count = sumBy(snapshots, snapshot => snapshot.data().count);
  if (count > 0) throw new AppError('mailroom_not_empty', `Mailroom ${mailroomId} has ${count} open items`, {count});
}

/**
 * Checks again after closing, because a query inside the transaction would lock its range against intake. An item that
 * is created before the closing is found by that check, and a later one reopens the mailroom itself.
 */
export const closeMailroom = defineHandler(closeMailroomCallable, async ({database}, {orgId}, {mailroomId}) => {
  await assertMailroomEmpty(database, orgId, mailroomId);
  await setMailroomClosed(database, orgId, mailroomId, true);
  try {
    await assertMailroomEmpty(database, orgId, mailroomId);
  } catch (error) {
    await setMailroomClosed(database, orgId, mailroomId, false);
    throw error;
  }
  return {};
});

export const reopenMailroom = defineHandler(reopenMailroomCallable, async ({database}, {orgId}, {mailroomId}) => {
  await setMailroomClosed(database, orgId, mailroomId, false);
  return {};
});
