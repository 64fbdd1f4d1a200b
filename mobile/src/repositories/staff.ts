import {staffUserSchema} from '@postnook/domain/staff/staffUser';
import {limit, orderBy, where} from 'firebase/firestore';
import {buildQuery, watchDocuments, type Scope} from '@app/firebase/documents';

export function watchStaffUsers(scope: Scope, active: boolean, maxCount: number) {
  const constraints = [where('active', '==', active), orderBy('displayName'), limit(maxCount)];
  return watchDocuments(buildQuery(scope, 'staffUsers', ...constraints), staffUserSchema);
}
