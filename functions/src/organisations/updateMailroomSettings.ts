import {updateMailroomSettingsCallable} from '@postnook/domain/organisations/callables';
import {defineHandler} from '../shared/handler';

export const updateMailroomSettings = defineHandler(
  updateMailroomSettingsCallable,
  async ({database}, {orgId}, settings) => {
    if (Object.keys(settings).length > 0) await database.organisations.doc(orgId).update(settings);
    return {};
  },
);
