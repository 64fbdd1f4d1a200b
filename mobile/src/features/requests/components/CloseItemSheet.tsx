import MapPin from 'lucide-react-native/icons/map-pin';
import {useTranslation} from 'react-i18next';
import {ForwardSheet} from '@app/components/mailroom/forward-sheet';
import {Card} from '@app/components/primitives/card';
import {ConfirmSheet} from '@app/components/primitives/confirm-sheet';
import {Notice} from '@app/components/primitives/notice';
import {useItemQuery} from '@app/hooks/useItemQuery';
import {useRequesterName} from '../hooks/useRequesterName';
import {useResolveRequestMutation} from '../hooks/useResolveRequestMutation';
import {RequestedItem} from './RequestedItem';
import type {RequestSheetProps} from './requestSheetProps';

/** Confirms the completion of a forward or discard request, which closes the item for good. */
export function CloseItemSheet({request, type, isVisible, onClose}: RequestSheetProps & {type: 'forward' | 'discard'}) {
  const {t} = useTranslation();
  const name = useRequesterName(request);
  const item = useItemQuery(request.itemId).data;
  const {resolveRequest, isPending} = useResolveRequestMutation(request);

  const sheetProps = {
    isVisible,
    onClose,
    title: t(`requests.${type}.title`),
    message: t(`requests.${type}.message`, {name}),
    confirmLabel: t(`requests.${type}.confirm`),
    isLoading: isPending,
    requiresConnection: true,
  };

  return type === 'forward' ? (
    <ForwardSheet
      {...sheetProps}
      inboundTrackingNumber={item?.trackingNumber}
      onConfirm={tracking => resolveRequest({action: 'complete', ...tracking})}
    >
      <Card>
        <RequestedItem request={request} item={item} />
        <Notice tone="neutral" icon={MapPin} title={t('requests.detail.forward')} message={request.forwardAddress} />
      </Card>
    </ForwardSheet>
  ) : (
    <ConfirmSheet {...sheetProps} isDestructive onConfirm={() => resolveRequest({action: 'complete'})}>
      <Card>
        <RequestedItem request={request} item={item} />
      </Card>
    </ConfirmSheet>
  );
}
