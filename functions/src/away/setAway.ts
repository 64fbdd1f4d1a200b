import {setAwayCallable} from '@postnook/domain/away/callables';
import {assertOnRoster} from '@postnook/domain/recipients/recipientStatus';
import {parseEndDate} from '@postnook/domain/shared/endDate';
import {AppError} from '@postnook/domain/shared/errors';
import {readRecipient} from '../recipients/recipientWriter';
import {getOrganisation} from '../shared/database';
import {defineHandler} from '../shared/handler';
import {applyAway} from './applyAway';

export const setAway = defineHandler(setAwayCallable, async (dependencies, caller, {recipientId, endDate}) => {
  const {database, getTime} = dependencies;
  const {timeZone} = await getOrganisation(database, caller.orgId);
  const awayUntil = parseEndDate(endDate, getTime(), timeZone);

  const items = await database.firestore.runTransaction(async transaction => {
    const recipient = await readRecipient(dependencies, transaction, caller.orgId, recipientId);
    assertOnRoster(recipient);
    if (recipient.archived) throw new AppError('recipient_archived', `Recipient ${recipientId} is archived`);
    return applyAway(dependencies, transaction, recipient, {awayUntil, timeZone, actor: caller, awaySetBy: 'staff'});
  });
  return {
    heldCount: items.filter(item => item.status === 'held').length,
    perishableCount: items.filter(item => item.status !== 'held' && item.perishable).length,
  };
});
