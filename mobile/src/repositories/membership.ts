import {organisationSchema} from '@postnook/domain/organisations/organisation';
import {staffUserSchema, type StaffPreferences} from '@postnook/domain/staff/staffUser';
import {updateDoc} from 'firebase/firestore';
import {fetchDocument, getReference, watchDocument, type Scope} from '@app/firebase/documents';

export function watchOrganisation(scope: Scope) {
  return watchDocument(getReference(scope, 'organisations', scope.orgId), organisationSchema);
}

export function fetchOrganisation(scope: Scope) {
  return fetchDocument(getReference(scope, 'organisations', scope.orgId), organisationSchema);
}

export function watchStaffUser(scope: Scope, uid: string) {
  return watchDocument(getReference(scope, 'staffUsers', uid), staffUserSchema);
}

export function updateStaffPreferences(scope: Scope, uid: string, preferences: Partial<StaffPreferences>) {
  return updateDoc(getReference(scope, 'staffUsers', uid), preferences);
}
