import {staffAlertSchema} from '@postnook/domain/alerts/staffAlert';
import {limit, orderBy, where} from 'firebase/firestore';
import {buildQuery, watchDocuments, type Scope} from '@app/firebase/documents';

interface AlertRange {
  /** Exclusive. */
  createdAfter: number;
  maxCount: number;
}

/** Watches a staff member's alerts, newest first. */
export function watchAlerts(scope: Scope, staffId: string, {createdAfter, maxCount}: AlertRange) {
  const alertQuery = buildQuery(
    scope,
    'staffAlerts',
    where('staffId', '==', staffId),
    where('createdAt', '>', createdAfter),
    orderBy('createdAt', 'desc'),
    limit(maxCount),
  );
  return watchDocuments(alertQuery, staffAlertSchema);
}
