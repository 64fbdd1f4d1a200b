import {updateBrandingCallable} from '@postnook/domain/organisations/callables';
import {defineHandler} from '../shared/handler';

export const updateBranding = defineHandler(updateBrandingCallable, async ({database}, {orgId}, branding) => {
  await database.organisations.doc(orgId).update(branding);
  return {};
});
