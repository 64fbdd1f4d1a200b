import {organisationSchema} from '@postnook/domain/organisations/organisation';
import {staffUserSchema, type StaffPreferences} from '@postnook/domain/staff/staffUser';
import {limit, updateDoc} from 'firebase/firestore';
import {buildQuery, getReference, watchDocument, watchDocuments, type Scope} from '@app/firebase/documents';

export function watchOrganisation(scope: Scope) {
  return watchDocument(getReference(scope, 'organisations', scope.orgId), organisationSchema);
}

/** Watches the organisation by a query. The SDK would answer by id from the listener above, without a request. */
export function watchConnectionProbe(scope: Scope) {
  return watchDocuments(buildQuery(scope, 'organisations', limit(1)), organisationSchema);
}

export function watchStaffUser(scope: Scope, uid: string) {
  return watchDocument(getReference(scope, 'staffUsers', uid), staffUserSchema);
}

export function updateStaffPreferences(scope: Scope, uid: string, preferences: Partial<StaffPreferences>) {
  return updateDoc(getReference(scope, 'staffUsers', uid), preferences);
}
