import {updateBrandingCallable} from '@postnook/domain/organisations/callables';
import {defineHandler} from '../shared/handler';

export const updateBranding = defineHandler(updateBrandingCallable, async ({database}, {orgId}, branding) => {
  if (Object.keys(branding).length > 0) await database.organisations.doc(orgId).update(branding);
  return {};
});
