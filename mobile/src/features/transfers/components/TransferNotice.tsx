import type {Transfer} from '@postnook/domain/items/item';
import Route from 'lucide-react-native/icons/route';
import {useTranslation} from 'react-i18next';
import {Notice} from '@app/components/primitives/notice';
import {useMailroomLabel} from '@app/hooks/useCurrentMailroom';
import {useNow} from '@app/hooks/useNow';
import {formatTimeAgo} from '@app/utils/format';

export function TransferNotice({transfer: {fromMailroomId, toMailroomId, sentAt}}: {transfer: Transfer}) {
  const {t} = useTranslation();
  const time = formatTimeAgo(sentAt, useNow());
  const origin = useMailroomLabel(fromMailroomId) ?? '';
  const destination = useMailroomLabel(toMailroomId) ?? '';
  return (
    <Notice
      tone="warning"
      icon={Route}
      title={t('transfers.notice.title', {mailroom: destination})}
      message={t('transfers.notice.message', {mailroom: origin, time})}
    />
  );
}
