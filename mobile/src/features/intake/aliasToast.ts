import {i18n} from '@app/i18n';
import {showToast} from '@app/utils/toast';

/** Reports the server's answer to Remember. It refuses when the roster has changed since the offer. */
export function showAliasToast(isAliasSaved: boolean): void {
  if (isAliasSaved) showToast('success', i18n.t('intake.card.aliasSaved'));
  else showToast('error', i18n.t('intake.card.aliasNotSaved'));
}
