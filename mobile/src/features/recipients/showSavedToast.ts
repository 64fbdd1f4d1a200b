import {i18n} from '@app/i18n';
import {joinParts} from '@app/utils/format';
import {showToast} from '@app/utils/toast';

interface SaveResult {
  matchedCount: number;
  cancelledRequestCount?: number;
  isPickupPersonRemoved?: boolean;
  isAbsenceEnded?: boolean;
}

/** Confirms a change to the roster, and says which packages it matched and what a change of address ended. */
export function showSavedToast(title: string, result: SaveResult): void {
  const {matchedCount, cancelledRequestCount = 0, isPickupPersonRemoved = false, isAbsenceEnded = false} = result;
  const message = joinParts(
    matchedCount > 0 && i18n.t('recipients.matched', {count: matchedCount}),
    cancelledRequestCount > 0 && i18n.t('recipients.requestsCancelled', {count: cancelledRequestCount}),
    isPickupPersonRemoved && i18n.t('recipients.pickupPersonRemoved'),
    isAbsenceEnded && i18n.t('recipients.absenceEnded'),
  );
  showToast('success', title, message || undefined);
}
