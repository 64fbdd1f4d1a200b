import type {Item} from '@postnook/domain/items/item';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Route from 'lucide-react-native/icons/route';
import {useTranslation} from 'react-i18next';
import {Notice, NoticeButton} from '@app/components/primitives/notice';
import {useMailroomLabel} from '@app/hooks/useCurrentMailroom';
import {useTransferItemsMutation} from '../hooks/useTransferItemsMutation';

/** For `copy`, which a photo of the label of `original` created when that arrived. */
export function ArrivalScanNotice({copy, original}: {copy: Item; original: Item}) {
  const {t} = useTranslation();
  const origin = useMailroomLabel(original.transfer?.fromMailroomId) ?? '';
  const {transferItems, pendingStep} = useTransferItemsMutation();
  const {id: copyId, mailroomId, location} = copy;
  return (
    <Notice
      tone="info"
      icon={Route}
      title={t('transfers.rescan.title', {mailroom: origin})}
      message={t('transfers.rescan.message')}
    >
      <NoticeButton
        label={t('transfers.markArrived')}
        icon={PackageCheck}
        variant="primary"
        requiresConnection
        isLoading={pendingStep !== null}
        onPress={() => transferItems([original], {action: 'receive', mailroomId, location, copyId})}
      />
    </Notice>
  );
}
