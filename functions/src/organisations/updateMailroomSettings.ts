import {FIRST_MAILROOM_ID, applyMailroomFields} from '@postnook/domain/mailrooms/mailroom';
import {updateMailroomSettingsCallable} from '@postnook/domain/organisations/callables';
import {getOwnedDocument} from '../shared/database';
import {defineHandler} from '../shared/handler';

export const updateMailroomSettings = defineHandler(
  updateMailroomSettingsCallable,
  async ({database}, {orgId}, {shelves, ...settings}) => {
    const reference = database.organisations.doc(orgId);
    await database.firestore.runTransaction(async transaction => {
      const organisation = getOwnedDocument(await transaction.get(reference), orgId);
      const mailrooms = applyMailroomFields(organisation, FIRST_MAILROOM_ID, shelves ? {shelves} : {});
      transaction.update(reference, {...settings, mailrooms});
    });
    return {};
  },
);
