import {designateGuestCallable} from '@postnook/domain/guests/callables';
import {assertOnRoster} from '@postnook/domain/recipients/recipientStatus';
import {parseEndDate} from '@postnook/domain/shared/endDate';
import {AppError} from '@postnook/domain/shared/errors';
import {readRecipient} from '../recipients/recipientWriter';
import {findOwnedDocument, getOrganisation} from '../shared/database';
import {defineHandler} from '../shared/handler';
import {writeGuest} from './guestWriter';

export const designateGuest = defineHandler(designateGuestCallable, async (dependencies, {orgId}, request) => {
  const {database, getTime} = dependencies;
  const {recipientId, guestId, name, endDate} = request;
  const {timeZone} = await getOrganisation(database, orgId);
  const guestUntil = parseEndDate(endDate, getTime(), timeZone);

  await database.firestore.runTransaction(async transaction => {
    const recipient = await readRecipient(dependencies, transaction, orgId, recipientId);
    assertOnRoster(recipient);
    const storedGuest = findOwnedDocument(await transaction.get(database.recipients.doc(guestId)), orgId);
    if (storedGuest && (!storedGuest.isGuest || storedGuest.erasedAt !== null)) {
      throw new AppError('not_found', `guestId ${guestId} belongs to a recipient who is not a guest, or was erased`);
    }
    writeGuest(dependencies, transaction, recipient, {id: guestId, name, guestUntil, designatedBy: 'staff'});
  });
  return {};
});
