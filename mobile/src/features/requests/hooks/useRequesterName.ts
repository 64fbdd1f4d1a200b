import type {ActionRequest} from '@postnook/domain/requests/actionRequest';
import {useTranslation} from 'react-i18next';
import {useRecipient} from '@app/hooks/useRoster';

/** The name of the recipient who made `request`, or a generic one until the roster has loaded. */
export function useRequesterName(request: ActionRequest): string {
  const {t} = useTranslation();
  return useRecipient(request.recipientId)?.name ?? t('requests.unknownRecipient');
}
