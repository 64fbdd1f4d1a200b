import {i18n} from '@app/i18n';
import {showToast} from '@app/utils/toast';

/** Confirms a change to the roster, and says how many unmatched packages it resolved. */
export function showSavedToast(title: string, {matchedCount}: {matchedCount: number}): void {
  showToast('success', title, matchedCount > 0 ? i18n.t('recipients.matched', {count: matchedCount}) : undefined);
}
