import {staffUserSchema} from '@postnook/domain/staff/staffUser';
import {orderBy, where} from 'firebase/firestore';
import {buildQuery, watchPage, type Scope} from '@app/firebase/documents';

export function watchStaffUsers(scope: Scope, active: boolean, maxCount: number) {
  const constraints = [where('active', '==', active), orderBy('displayName')];
  return watchPage(buildQuery(scope, 'staffUsers', ...constraints), staffUserSchema, maxCount);
}
